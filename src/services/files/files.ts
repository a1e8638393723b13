export type PickedFile = {
  name: string;
  /** Available before `readBytes`, so that an oversized file is refused unread. */
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
};

export type Files = {
  /** Opens the document picker. Resolves to `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet. Also resolves when the user cancels, so success is unknown. */
  shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
};
