import type { ReadableFile } from '@/lib/files/readable-file';
import { MAX_NOTES_BYTES } from '@/lib/limits';
import { getFileExtension } from '@/lib/media/media-file-name';

import { isNotesTextTooLarge } from './import-limits';
import { readDocx } from './office/docx/read-docx';
import { readPptx } from './office/pptx/read-pptx';
import { readOfficeFile, type NotesSection, type ReadOptions } from './office/read-office-file';
import { readXlsx } from './office/xlsx/read-xlsx';
import { NotesFileError, type NotesFailure } from './read-notes-error';

export type NotesFile = {
  /** One section per non-empty sheet of a workbook. Any other file has one, without a name. */
  sections: NotesSection[];
  /** The text was generated from an Office file, so the user did not write its markup. */
  isConverted: boolean;
};

const TEXT_EXTENSIONS = ['txt', 'text', 'md', 'markdown', 'csv', 'tsv'];

const FAILURES_BY_EXTENSION = new Map<string, NotesFailure>([
  ['pdf', 'pdf'],
  ['doc', 'legacyWord'],
  ['xls', 'legacyExcel'],
  ['ppt', 'legacyPowerPoint'],
  // RTF is valid UTF-8, but its control words would become cards.
  ['rtf', 'unsupported'],
]);

async function readTextFile(file: ReadableFile, extension: string): Promise<string> {
  if (file.sizeBytes > MAX_NOTES_BYTES) {
    throw new NotesFileError('textTooLarge', `sizeBytes ${file.sizeBytes} exceeds MAX_NOTES_BYTES`);
  }
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const failure = TEXT_EXTENSIONS.includes(extension) ? 'notUtf8' : 'unsupported';
    throw new NotesFileError(failure, `"${file.name}" is not valid UTF-8`);
  }
}

async function readByFileType(file: ReadableFile, options: ReadOptions): Promise<NotesFile> {
  const extension = getFileExtension(file.name);
  const failure = FAILURES_BY_EXTENSION.get(extension);
  if (failure) throw new NotesFileError(failure, `extension "${extension}" has no reader`);

  switch (extension) {
    case 'docx':
    case 'docm':
      return { sections: await readOfficeFile(file, readDocx, options), isConverted: true };
    case 'pptx':
    case 'pptm':
    case 'ppsx':
      return { sections: await readOfficeFile(file, readPptx, options), isConverted: true };
    case 'xlsx':
    case 'xlsm':
      return { sections: await readOfficeFile(file, readXlsx, options), isConverted: true };
    default:
      return {
        sections: [{ name: '', text: await readTextFile(file, extension) }],
        isConverted: false,
      };
  }
}

/** Converts `file` to text for `parseNotes`. Rejects with a `NotesFileError` if it is refused. */
export async function readNotesFile(file: ReadableFile, options: ReadOptions): Promise<NotesFile> {
  const notesFile = await readByFileType(file, options);
  const sections = notesFile.sections.filter(({ text }) => text.trim() !== '');
  if (sections.length === 0) throw new NotesFileError('empty', `"${file.name}" has no text`);
  if (notesFile.isConverted && sections.some(({ text }) => isNotesTextTooLarge(text))) {
    throw new NotesFileError('textTooLarge', `the text of "${file.name}" exceeds MAX_NOTES_BYTES`);
  }
  return { ...notesFile, sections };
}
