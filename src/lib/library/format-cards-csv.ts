import Papa from 'papaparse';

import type { NoteDraft } from '@/lib/cards/card-content';
import { normalizeText } from '@/lib/import/normalize-text';

/** Includes leading apostrophes, so that import can remove exactly one: "=1" or "'=1". */
const FORMULA_START = /^'*[=+\-@]/;
/** Control characters that spreadsheets skip before a formula: "\t=1". */
const FORMULA_PADDING = /^[\t\n]+(?=[=+\-@])/;
/** Spreadsheets in some locales also split at these characters: "a;b". */
const OTHER_DELIMITER = /[;\t]/;

/** Normalizes as import does, so that invisible characters cannot hide a formula. */
function normalizeCell(text: string): string {
  const cell = normalizeText(text).trimEnd();
  return cell.includes('\n') ? cell.replace(FORMULA_PADDING, '') : cell.trimStart();
}

function formatRows(rows: string[][]): string {
  const csv = Papa.unparse(rows, {
    newline: '\r\n',
    escapeFormulae: FORMULA_START,
    quotes: (cell: string) => OTHER_DELIMITER.test(cell),
  });
  return rows.length === 0 ? '' : `${csv}\r\n`;
}

/** Returns whether `note` is still a card without its images and sounds. */
export function isExportableAsText({ front, back, backMedia, occlusionBoxes }: NoteDraft): boolean {
  return front !== '' && (back !== '' || !backMedia?.length) && !occlusionBoxes?.length;
}

/** Returns the BOM and the header line of a CSV file. */
export function formatCsvHeader(hasTopic: boolean): string {
  return `\uFEFF${formatRows([hasTopic ? ['Front', 'Back', 'Topic'] : ['Front', 'Back']])}`;
}

/** Returns one CRLF-terminated record per note. An apostrophe keeps formula-like cells text. */
export function formatCsvRecords(notes: readonly NoteDraft[], hasTopic: boolean): string {
  return formatRows(
    notes.map(({ front, back, topic = '' }) =>
      (hasTopic ? [front, back, topic] : [front, back]).map(normalizeCell),
    ),
  );
}
