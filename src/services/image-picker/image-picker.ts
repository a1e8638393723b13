export type ImageSource = 'camera' | 'library';

export type PickedImage = {
  /** PNG keeps the transparency of a diagram; photos become JPEG. */
  extension: 'jpg' | 'png';
  /** Encodes the image upright, within `MAX_IMAGE_EDGE_PX` and without metadata. Call it once. */
  encodeBytes: () => Promise<Uint8Array>;
};

export type ImagePicker = {
  /** Resolves to no images when the user cancels. The camera returns at most one. */
  pickImages: (source: ImageSource, maxCount: number) => Promise<PickedImage[] | 'denied'>;
};
