import type { ReadableFile } from '@/lib/files/readable-file';
import { openZipArchive } from '@/lib/files/zip-archive';
import { ArchiveError, type ArchiveFailure } from '@/lib/files/zip-directory';
import { NotesFileError, type NotesFailure } from '@/lib/import/read-notes-error';
import { scaleProgress, type ReportProgress } from '@/lib/jobs/report-progress';

import { storeImages, type StoreImage } from './images';
import { MAX_OFFICE_FILE_BYTES } from './office-limits';
import { createOfficePackage, type OfficePackage } from './office-package';

export type NotesSection = { name: string; text: string };

export type ReadOptions = { reportProgress: ReportProgress; storeImage: StoreImage };

type ReadSections = (officePackage: OfficePackage, mainPartName: string) => Promise<NotesSection[]>;

const XML_PROGRESS_FRACTION = 0.8;

/** Office wraps an encrypted document in an OLE compound file instead of a ZIP archive. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const NOTES_FAILURES: Record<ArchiveFailure, NotesFailure> = {
  damaged: 'damaged',
  encrypted: 'passwordProtected',
  tooLarge: 'officeXmlTooLarge',
};

async function assertReadable(file: ReadableFile): Promise<void> {
  if (file.sizeBytes > MAX_OFFICE_FILE_BYTES) {
    const message = `sizeBytes ${file.sizeBytes} exceeds MAX_OFFICE_FILE_BYTES`;
    throw new NotesFileError('officeFileTooLarge', message);
  }
  const header = await file.readBytes(0, Math.min(file.sizeBytes, COMPOUND_FILE_SIGNATURE.length));
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => header[index] === byte)) {
    throw new NotesFileError('passwordProtected', `"${file.name}" is an OLE compound file`);
  }
}

/** Opens the package of `file`, converts it with `readSections`, and stores its images. */
export async function readOfficeFile(
  file: ReadableFile,
  readSections: ReadSections,
  { reportProgress, storeImage }: ReadOptions,
): Promise<NotesSection[]> {
  await assertReadable(file);
  try {
    const archive = await openZipArchive(file);
    const reportXmlProgress = scaleProgress(reportProgress, 0, XML_PROGRESS_FRACTION);
    const officePackage = createOfficePackage(archive, reportXmlProgress);
    const mainPartName = (await officePackage.readRelationships('')).byType.get('officeDocument');
    if (!mainPartName) throw new NotesFileError('damaged', `"${file.name}" has no main part`);

    const reportImageProgress = scaleProgress(reportProgress, XML_PROGRESS_FRACTION, 1);
    const sections: NotesSection[] = [];
    for (const { name, text } of await readSections(officePackage, mainPartName)) {
      sections.push({
        name,
        text: await storeImages(text, archive, storeImage, reportImageProgress),
      });
    }
    return sections;
  } catch (error) {
    if (!(error instanceof ArchiveError)) throw error;
    throw new NotesFileError(NOTES_FAILURES[error.failure], error.message);
  }
}
