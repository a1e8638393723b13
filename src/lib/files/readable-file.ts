/** A file on disk or in memory, of which any range can be read without loading the rest. */
export type ReadableFile = {
  name: string;
  /** Available before `readBytes`, so that an oversized file is refused unread. */
  sizeBytes: number;
  /** Reads from `startOffset` up to, but excluding, `endOffset`; by default the whole file. */
  readBytes: (startOffset?: number, endOffset?: number) => Promise<Uint8Array>;
};
