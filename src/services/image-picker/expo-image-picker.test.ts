import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { expoImagePicker } from './expo-image-picker';

const mockDeleteFile = jest.fn();
const mockContext = {
  renderAsync: jest.fn(),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...pathParts) => ({
    uri: pathParts.join('/'),
    create() {},
    async write() {},
    bytes: async () => Uint8Array.of(1),
    delete: () => mockDeleteFile(pathParts.join('/')),
  })),
}));

async function encodeImage({ mimeType = 'image/jpeg', size = { width: 800, height: 600 } } = {}) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: 'file:///output' })),
    release() {},
  };
  mockContext.renderAsync.mockResolvedValue(image);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///source', mimeType }] });
  const [pickedImage] = await expoImagePicker.pickImages('library', 1);
  await pickedImage.encodeBytes();
  return image;
}

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('limits %j to 1,600 pixels', async (size, expectedSize) => {
  await encodeImage({ size });

  expect(mockContext.resize).toHaveBeenLastCalledWith(expectedSize);
});

test.each([
  ['image/png', 'png'],
  ['image/heic', 'jpeg'],
])('saves %s as %s', async (mimeType, format) => {
  const image = await encodeImage({ mimeType });

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

test('deletes the copy that has location metadata', async () => {
  await encodeImage();

  expect(mockDeleteFile).toHaveBeenLastCalledWith('file:///source');
});

test('deletes the copy of an image that cannot be re-encoded', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  await expect(expoImagePicker.reencodeImage(Uint8Array.of(7), 'png')).rejects.toThrow('Decoding');

  expect(mockDeleteFile).toHaveBeenLastCalledWith('file:///cache/source-image.png');
});

test('returns no images on cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoImagePicker.pickImages('library', 1)).toEqual([]);
});

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoImagePicker.pickImages('camera', 1)).toBe('denied');
});
