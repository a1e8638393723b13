import type { ZipArchive } from '@/lib/files/zip-archive';
import { NotesFileError } from '@/lib/import/read-notes-error';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import { getMediaKind } from '@/lib/media/media-file-name';

import { MAX_OFFICE_FILE_BYTES, MAX_OFFICE_IMAGE_BYTES } from './office-limits';

/** Stores `bytes` under a generated name with the extension of `sourceName`, and returns it. */
export type StoreImage = (sourceName: string, bytes: Uint8Array) => Promise<string>;

/** An image that is still in the archive: "![](part:word/media/image1.png)". */
const PART_REFERENCE = /!\[\]\(part:([^()\n]*)\)/g;
/** Characters that would end a `PART_REFERENCE`, as in "image (1).png". */
const REFERENCE_DELIMITER = /[()\n]/;
/** The parser counts an image outside `media:` as missing. */
const MISSING_IMAGE = '![](missing.png)';

/** Returns a reference to the image `partName`, for `storeImages` to resolve. */
export function formatImageReference(partName: string | undefined): string {
  return !partName || REFERENCE_DELIMITER.test(partName) ? MISSING_IMAGE : `![](part:${partName})`;
}

/** Stores each image of `markdown` once, and rewrites its references to `![](media:FILENAME)`. */
export async function storeImages(
  markdown: string,
  archive: ZipArchive,
  storeImage: StoreImage,
  reportProgress: ReportProgress,
): Promise<string> {
  const partNames = new Set(Array.from(markdown.matchAll(PART_REFERENCE), (match) => match[1]));
  const entries = [...archive.entries.values()].filter(
    ({ name, sizeBytes }) =>
      partNames.has(name) && getMediaKind(name) === 'image' && sizeBytes <= MAX_OFFICE_IMAGE_BYTES,
  );
  const totalBytes = entries.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  if (totalBytes > MAX_OFFICE_FILE_BYTES) {
    const message = `totalBytes ${totalBytes} of the images exceeds MAX_OFFICE_FILE_BYTES`;
    throw new NotesFileError('officeFileTooLarge', message);
  }

  const references = new Map<string, string>();
  for (const [index, { name }] of entries.entries()) {
    const bytes = await archive.readEntry(name, {
      maxBytes: MAX_OFFICE_IMAGE_BYTES,
      onProgress: (fraction) => reportProgress((index + fraction) / entries.length),
    });
    references.set(name, `![](media:${await storeImage(name, bytes)})`);
    await reportProgress((index + 1) / entries.length);
  }
  return markdown.replace(PART_REFERENCE, (_, name) => references.get(name) ?? MISSING_IMAGE);
}
