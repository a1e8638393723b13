import { getDocumentAsync } from 'expo-document-picker';

import { canHaveTransparency, limitImageSize } from '@/lib/media/image-size';
import type { ImagePicker, PickedImage } from '@/services/image-picker/image-picker';

async function encodeImage(file: Blob, mimeType: string): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = limitImageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return new Uint8Array(await (await canvas.convertToBlob({ type: mimeType })).arrayBuffer());
}

function buildPickedImage(file: File): PickedImage {
  return canHaveTransparency(file.type)
    ? { extension: 'png', encodeBytes: () => encodeImage(file, 'image/png') }
    : { extension: 'jpg', encodeBytes: () => encodeImage(file, 'image/jpeg') };
}

/** Uploads in place of the photo library. The camera reports a denied permission. */
export const previewImagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    if (source === 'camera') return 'denied';
    const { assets } = await getDocumentAsync({
      type: 'image/*',
      multiple: maxCount > 1,
      base64: false,
    });
    const files = (assets ?? []).flatMap(({ file }) => file ?? []);
    return files.slice(0, maxCount).map(buildPickedImage);
  },
  reencodeImage: (bytes, extension) =>
    encodeImage(new Blob([bytes.slice()]), extension === 'png' ? 'image/png' : 'image/jpeg'),
};
