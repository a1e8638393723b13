import { pickAndStoreImages } from './pick-images';
import { buildPickedImage } from '../../../test/fakes/image-picker.fake';
import { startTestRuntime } from '../../../test/support/test-runtime';

async function startWithImages(images) {
  return startTestRuntime({
    configure: ({ imagePicker }) => imagePicker.pickImages.mockResolvedValue(images),
  });
}

test('stores each image under a generated name', async () => {
  const runtime = await startWithImages([buildPickedImage('jpg'), buildPickedImage('png')]);

  await pickAndStoreImages(runtime, 'library', 2);

  expect(await runtime.services.mediaStorage.listFileNames()).toEqual([
    expect.stringMatching(/^id-\d+\.jpg$/),
    expect.stringMatching(/^id-\d+\.png$/),
  ]);
});

test('leaves no file when a later image is damaged', async () => {
  const damagedImage = {
    extension: 'jpg',
    encodeBytes: () => Promise.reject(new Error('Decoding failed')),
  };
  const runtime = await startWithImages([buildPickedImage(), damagedImage]);

  await pickAndStoreImages(runtime, 'library', 2);

  expect(await runtime.services.mediaStorage.listFileNames()).toEqual([]);
});

test('explains a full disk', async () => {
  const runtime = await startWithImages([buildPickedImage()]);
  runtime.services.mediaStorage.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await pickAndStoreImages(runtime, 'library', 1);

  expect(runtime.toastStore.getState().toast.message).toBe(
    'Couldn’t add the picture. Free up some storage, or try another one.',
  );
});
