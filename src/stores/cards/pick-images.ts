import { i18n } from '@/i18n/i18n';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import { buildMediaFileName } from '@/lib/media/media-file-name';
import type { ImageSource, PickedImage } from '@/services/image-picker/image-picker';
import type { Services } from '@/services/services';
import type { CoreRuntime } from '@/stores/core-runtime';

/** Stores all of `images` or none of them. */
async function storeImages(
  { mediaStorage, generateId }: Services,
  images: PickedImage[],
  reportProgress: ReportProgress,
): Promise<string[]> {
  const fileNames: string[] = [];
  try {
    for (const image of images) {
      const fileName = buildMediaFileName(generateId(), `image.${image.extension}`);
      await mediaStorage.writeFile(fileName, await image.encodeBytes());
      fileNames.push(fileName);
      await reportProgress(fileNames.length / images.length);
    }
    return fileNames;
  } catch (error) {
    await Promise.all(fileNames.map((fileName) => mediaStorage.deleteFile(fileName)));
    throw error;
  }
}

/**
 * Lets the user pick images, stores them and resolves to their file names. Cancellation and failure
 * resolve to no names, and a failure shows a toast.
 */
export async function pickAndStoreImages(
  { services, jobStore, showToast }: CoreRuntime,
  source: ImageSource,
  maxCount: number,
): Promise<string[] | 'denied'> {
  function reportFailure(error: unknown, message: string): [] {
    services.logError(error);
    showToast({ message, tone: 'error' });
    return [];
  }

  const images = await services.imagePicker
    .pickImages(source, maxCount)
    .catch((error) => reportFailure(error, i18n.t(`cards.picker.openFailed.${source}`)));
  if (images === 'denied') return 'denied';
  if (images.length === 0) return [];

  const count = images.length;
  const result = await jobStore
    .getState()
    .runJob({ title: i18n.t('cards.picker.storing', { count }) }, (reportProgress) =>
      storeImages(services, images, reportProgress),
    );
  if (result.status === 'failed') {
    return reportFailure(result.error, i18n.t('cards.picker.storeFailed', { count }));
  }
  return result.status === 'completed' ? result.value : [];
}
