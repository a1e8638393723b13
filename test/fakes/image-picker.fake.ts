export function buildPickedImage(extension = 'jpg') {
  return { extension, encodeBytes: async () => Uint8Array.of(1, 2, 3) };
}

/** Picks one photo, unless a test mocks another result. */
export function createFakeImagePicker() {
  return {
    pickImages: jest.fn(async () => [buildPickedImage()]),
    reencodeImage: jest.fn(async () => Uint8Array.of(1, 2, 3)),
  };
}
