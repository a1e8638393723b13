import { countSetCards } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { readSetNotePages } from '@/db/import/set-notes';
import type { NoteContent } from '@/lib/cards/card-content';
import { scaleProgress, type ReportProgress } from '@/lib/jobs/report-progress';
import {
  formatCsvHeader,
  formatCsvRecords,
  isExportableAsText,
} from '@/lib/library/format-cards-csv';

const READ_PROGRESS_FRACTION = 0.6;

export type SetCsv = {
  text: string;
  recordCount: number;
  /** The notes that have no record, because a side is only an image or a sound. */
  omittedCount: number;
  hasMedia: boolean;
};

/** Converts the set `setId` to a CSV text that imports as the same notes. */
export async function exportSetCsv(
  database: Database,
  setId: string,
  reportProgress: ReportProgress,
): Promise<SetCsv> {
  const cardCount = countSetCards(database, setId);
  const setCsv: SetCsv = { text: '', recordCount: 0, omittedCount: 0, hasMedia: false };
  const pages: NoteContent[][] = [];

  const reportReading = scaleProgress(reportProgress, 0, READ_PROGRESS_FRACTION);
  for (const notes of readSetNotePages(database, setId)) {
    const textNotes = notes.filter(isExportableAsText);
    pages.push(textNotes);
    setCsv.recordCount += textNotes.length;
    setCsv.omittedCount += notes.length - textNotes.length;
    setCsv.hasMedia ||= notes.some((note) => note.frontMedia.length + note.backMedia.length > 0);
    await reportReading((setCsv.recordCount + setCsv.omittedCount) / cardCount);
  }

  const reportFormatting = scaleProgress(reportProgress, READ_PROGRESS_FRACTION, 1);
  const hasTopic = pages.some((notes) => notes.some(({ topic }) => topic !== ''));
  setCsv.text = formatCsvHeader(hasTopic);
  for (const [index, notes] of pages.entries()) {
    setCsv.text += formatCsvRecords(notes, hasTopic);
    await reportFormatting((index + 1) / pages.length);
  }
  return setCsv;
}
