import { exceedsImageLimit } from '@/lib/media/image-size';
import { isJpeg, readImageSize } from '@/lib/media/read-image-size';
import type { Services } from '@/services/services';

/** Scales down a PNG or JPEG that is larger than a picked image. Other `bytes` stay unchanged. */
export async function shrinkImage(
  { imagePicker, logError }: Pick<Services, 'imagePicker' | 'logError'>,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  const size = readImageSize(bytes);
  if (!size || !exceedsImageLimit(size)) return bytes;
  try {
    return await imagePicker.reencodeImage(bytes, isJpeg(bytes) ? 'jpg' : 'png');
  } catch (error) {
    // One image that the encoder refuses must not fail its whole document.
    logError(error);
    return bytes;
  }
}
