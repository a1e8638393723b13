import { i18n } from '@/i18n/i18n';
import type { ReadableFile } from '@/lib/files/readable-file';
import { createFileNotes, type LoadedNotes } from '@/lib/import/draft/notes';
import { NotesFileError, type NotesFailure } from '@/lib/import/read-notes-error';
import { readNotesFile } from '@/lib/import/read-notes-file';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import { buildMediaFileName } from '@/lib/media/media-file-name';
import type { Services } from '@/services/services';
import type { CoreRuntime } from '@/stores/core-runtime';

import { shrinkImage } from './shrink-image';

type LoadResult =
  | { status: 'completed'; value: LoadedNotes }
  | { status: 'cancelled' }
  | { status: 'refused'; failure: NotesFailure };

async function readWithImages(
  { files, generateId, imagePicker, logError, mediaStorage }: Services,
  file: ReadableFile,
  reportProgress: ReportProgress,
): Promise<LoadedNotes> {
  const imageFileNames: string[] = [];

  async function storeImage(sourceName: string, sourceBytes: Uint8Array): Promise<string> {
    const bytes = await shrinkImage({ imagePicker, logError }, sourceBytes);
    if (bytes.length > files.getFreeSpaceBytes()) {
      throw new NotesFileError('storageFull', `${bytes.length} bytes exceed the free space`);
    }
    const fileName = buildMediaFileName(generateId(), sourceName);
    imageFileNames.push(fileName);
    try {
      await mediaStorage.writeFile(fileName, bytes);
    } catch (error) {
      throw new NotesFileError('storageFull', `Writing "${fileName}" failed: ${error}`);
    }
    return fileName;
  }

  try {
    const notesFile = await readNotesFile(file, { reportProgress, storeImage });
    await reportProgress(1);
    return { notes: createFileNotes(file.name, notesFile), imageFileNames };
  } catch (error) {
    for (const fileName of imageFileNames) await mediaStorage.deleteFile(fileName);
    throw error;
  }
}

/** Reads `file` under the progress dialog. A cancelled or refused read leaves no image behind. */
export async function loadNotesFile(
  { jobStore, services }: CoreRuntime,
  file: ReadableFile,
): Promise<LoadResult> {
  const { runJob } = jobStore.getState();
  const result = await runJob({ title: i18n.t('importNotes.reading') }, (reportProgress) =>
    readWithImages(services, file, reportProgress),
  );
  if (result.status !== 'failed') return result;
  const { error } = result;
  if (error instanceof NotesFileError) return { status: 'refused', failure: error.failure };
  services.logError(error);
  return { status: 'refused', failure: 'unreadable' };
}
