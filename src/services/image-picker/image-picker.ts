export type ImageSource = 'camera' | 'library';

/** PNG keeps the transparency of a diagram; photos become JPEG. */
type ImageExtension = 'jpg' | 'png';

export type PickedImage = {
  extension: ImageExtension;
  /** Encodes the image upright, within `MAX_IMAGE_EDGE_PX` and without metadata. Call it once. */
  encodeBytes: () => Promise<Uint8Array>;
};

export type ImagePicker = {
  /** Resolves to no images when the user cancels. The camera returns at most one. */
  pickImages: (source: ImageSource, maxCount: number) => Promise<PickedImage[] | 'denied'>;
  /** Encodes an image from another source, such as a document, as a picked one is encoded. */
  reencodeImage: (bytes: Uint8Array, extension: ImageExtension) => Promise<Uint8Array>;
};
