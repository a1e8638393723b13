import Papa from 'papaparse';

import { normalizeText, trimLines } from '@/lib/import/normalize-text';
import type { ParsedCard } from '@/lib/import/types';

// Includes leading apostrophes, so that import can remove exactly one.
const FORMULA_START = /^'*[=+\-@]/;
// Spreadsheets in some locales also split at these characters.
const OTHER_DELIMITER = /[;\t]/;

/** Normalizes as import does, so that invisible characters cannot hide a formula. */
function normalizeCell(text: string): string {
  return trimLines(normalizeText(text));
}

/** Returns a `Front,Back` CSV with a BOM and CRLF. An apostrophe keeps formula-like cells text. */
export function formatCardsCsv(cards: readonly ParsedCard[]): string {
  const rows = cards.map(({ front, back }) => [normalizeCell(front), normalizeCell(back)]);
  const csv = Papa.unparse([['Front', 'Back'], ...rows], {
    newline: '\r\n',
    escapeFormulae: FORMULA_START,
    quotes: (cell: string) => OTHER_DELIMITER.test(cell),
  });
  return `\uFEFF${csv}\r\n`;
}
