import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { canHaveTransparency, limitImageSize } from '@/lib/media/image-size';

import type { ImagePicker, PickedImage } from './image-picker';

/** The manipulator applies the EXIF orientation when it decodes, and saves only the pixels. */
async function encodeImage(sourceUri: string, format: SaveFormat): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const uprightImage = await context.renderAsync();
    const resizedImage = await context.resize(limitImageSize(uprightImage)).renderAsync();
    const outputFile = new File((await resizedImage.saveAsync({ format, compress: 0.85 })).uri);
    uprightImage.release();
    resizedImage.release();

    const bytes = await outputFile.bytes();
    outputFile.delete();
    return bytes;
  } finally {
    context.release();
    // The source copy in the cache directory still has the location metadata.
    new File(sourceUri).delete();
  }
}

function buildPickedImage({ uri, mimeType }: ImagePickerAsset): PickedImage {
  return canHaveTransparency(mimeType)
    ? { extension: 'png', encodeBytes: () => encodeImage(uri, SaveFormat.PNG) }
    : { extension: 'jpg', encodeBytes: () => encodeImage(uri, SaveFormat.JPEG) };
}

export const expoImagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    // The system's photo picker runs outside the app, so the library needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const { assets } =
      source === 'camera'
        ? await launchCameraAsync({ mediaTypes: 'images' })
        : await launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          });
    return (assets ?? []).slice(0, maxCount).map(buildPickedImage);
  },

  async reencodeImage(bytes, extension) {
    const sourceFile = new File(Paths.cache, `source-image.${extension}`);
    sourceFile.create({ overwrite: true });
    await sourceFile.write(bytes);
    return encodeImage(sourceFile.uri, extension === 'png' ? SaveFormat.PNG : SaveFormat.JPEG);
  },
};
