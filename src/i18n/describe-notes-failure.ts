import { MAX_OFFICE_FILE_BYTES, MAX_OFFICE_XML_BYTES } from '@/lib/import/office/office-limits';
import type { NotesFailure } from '@/lib/import/read-notes-error';
import { BYTES_PER_MEGABYTE, MAX_NOTES_BYTES } from '@/lib/limits';

import { i18n } from './i18n';

/** Names the cause and the remedy of a refused paste or file. */
export function describeNotesFailure(failure: NotesFailure): { title: string; message: string } {
  return {
    title: i18n.t(`importNotes.failures.${failure}.title`),
    message: i18n.t(`importNotes.failures.${failure}.message`, {
      textMegabytes: MAX_NOTES_BYTES / BYTES_PER_MEGABYTE,
      fileMegabytes: MAX_OFFICE_FILE_BYTES / BYTES_PER_MEGABYTE,
      xmlMegabytes: MAX_OFFICE_XML_BYTES / BYTES_PER_MEGABYTE,
    }),
  };
}
