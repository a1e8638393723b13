import { shrinkImage } from './shrink-image';
import { createFakeImagePicker } from '../../../test/fakes/image-picker.fake';

function buildPngHeader(width, height) {
  const view = new DataView(new ArrayBuffer(24));
  view.setUint32(0, 0x89504e47);
  view.setUint32(16, width);
  view.setUint32(20, height);
  return new Uint8Array(view.buffer);
}

function createServices() {
  return { imagePicker: createFakeImagePicker(), logError: jest.fn() };
}

test('re-encodes a PNG over 1,600 pixels as a PNG', async () => {
  const services = createServices();
  const bytes = buildPngHeader(900, 1601);

  await shrinkImage(services, bytes);

  expect(services.imagePicker.reencodeImage).toHaveBeenCalledWith(bytes, 'png');
});

test.each([
  ['an image of 1,600 pixels', buildPngHeader(1600, 900)],
  ['a vector image', new TextEncoder().encode('<svg width="4000" height="3000"></svg>')],
])('keeps %s', async (_, bytes) => {
  expect(await shrinkImage(createServices(), bytes)).toBe(bytes);
});

test('keeps an image that the encoder refuses', async () => {
  const services = createServices();
  services.imagePicker.reencodeImage.mockRejectedValue(new Error('Decoding failed'));
  const bytes = buildPngHeader(4000, 3000);

  expect(await shrinkImage(services, bytes)).toBe(bytes);
});
