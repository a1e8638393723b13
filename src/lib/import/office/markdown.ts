import { formatScriptText } from '@/lib/import/html/format-script-text';
import { clampNumber } from '@/lib/number/clamp-number';

import { assertTextLength, MAX_LIST_LEVEL } from './office-limits';

const MAX_HEADING_LEVEL = 6;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** A span of uniformly formatted text. The `text` of a `markup` run is Markdown already. */
export type TextRun = {
  text: string;
  kind: 'plain' | 'superscript' | 'subscript' | 'markup';
  isBold: boolean;
};

export type ListFormat = 'bullet' | 'decimal' | 'lowerLetter' | 'upperLetter';

/**
 * A character that could start inline markup: "2*3", "a_b", "$5", "<b>", "&lt;", "==". A bullet
 * ("* a") and a pair separator ("a = b") keep their meaning for the parser.
 */
const MARKUP_CHARACTER = /[\\`$_]|\*(?! )|(?<=\S)\*|<(?=[a-z/!])|&(?=#?\w+;)|=(?==)|~(?=~)/gi;
/** The bracket that would complete a link: "a[i](x)" or "a[b[i]]". `\]` would end a formula. */
const LINK_BRACKET = /\](?=[(\]])/g;
/** A first character that would start a heading, a quote or a table: "> 5 mmol/L". */
const BLOCK_MARK = /^[#>|]/gm;
/** The text of a line between its outer whitespace. */
const TRIMMED_LINE = /\S(?:.*\S)?/g;
/** Text that is bold from start to end: "**Drug**". */
const BOLD_TEXT = /^\*\*.*\*\*$/;

/** Joins neighbours with equal formatting, since Office splits words at every edit. */
function mergeRuns(runs: TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const previousRun = mergedRuns.at(-1);
    if (previousRun?.kind === run.kind && previousRun.isBold === run.isBold) {
      previousRun.text += run.text;
    } else if (run.text !== '') {
      mergedRuns.push({ ...run });
    }
  }
  return mergedRuns;
}

function formatRunText({ text, kind }: TextRun): string {
  if (kind === 'markup') return text;
  if (kind !== 'plain') return formatScriptText(text, kind);
  return text.replace(MARKUP_CHARACTER, '\\$&').replace(LINK_BRACKET, '&#93;');
}

/** Converts the `runs` of one paragraph to Markdown in which the author's text stays literal. */
export function formatRuns(runs: TextRun[]): string {
  const markupRuns = mergeRuns(runs).map((run): TextRun => ({
    text: formatRunText(run),
    kind: 'markup',
    isBold: run.isBold,
  }));
  return mergeRuns(markupRuns)
    .map(({ text, isBold }) => (isBold ? text.replace(TRIMMED_LINE, '**$&**') : text))
    .join('')
    .replace(BLOCK_MARK, '\\$&')
    .trimEnd();
}

/** Returns the lines of a heading at the 1-based `level`. */
export function formatHeading(text: string, level: number): string[] {
  const marks = '#'.repeat(clampNumber(level, 1, MAX_HEADING_LEVEL));
  return ['', `${marks} ${text.trim().replace(/\s+/g, ' ')}`, ''];
}

export function formatListMarker(format: ListFormat, itemNumber: number): string {
  if (format === 'bullet') return '- ';
  const letter = ALPHABET[itemNumber - 1];
  if (format === 'decimal' || !letter) return `${itemNumber}. `;
  return `${format === 'upperLetter' ? letter.toUpperCase() : letter}. `;
}

/** Indents `text` to the 0-based `level`. Its further lines align with the end of `marker`. */
export function formatListItem(text: string, level: number, marker: string): string {
  const indentation = '  '.repeat(clampNumber(level, 0, MAX_LIST_LEVEL));
  const lineBreak = `\n${indentation}${' '.repeat(marker.length)}`;
  return indentation + marker + text.trim().replaceAll('\n', lineBreak);
}

function isBoldRow(cells: string[] = []): boolean {
  return cells.every((cell) => cell === '' || BOLD_TEXT.test(cell));
}

function formatTableRow(cells: string[]): string {
  const escapedCells = cells.map((cell) => cell.replaceAll('|', '\\|').replaceAll('\n', '<br>'));
  return `| ${escapedCells.join(' | ')} |`;
}

/**
 * Returns the lines of a pipe table. Authors rarely mark a header row, so a bold first row and the
 * first row of a wide table count as one. A plain two-column glossary gets an empty header.
 */
export function formatTable(allRows: string[][], isHeaderMarked: boolean): string[] {
  const rows = allRows.filter((cells) => cells.some(Boolean));
  const [firstRow, ...otherRows] = rows;
  if (!firstRow) return [];
  assertTextLength(rows.flat());

  const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const isFirstRowDistinct = isBoldRow(firstRow) && !isBoldRow(otherRows[0]);
  const hasHeader =
    otherRows.length > 0 && (isHeaderMarked || isFirstRowDistinct || columnCount > 2);
  const header = Array.from({ length: columnCount }, (_, index) =>
    hasHeader ? (firstRow[index] ?? '') : '',
  );
  const tableRows = [header, header.map(() => '---'), ...(hasHeader ? otherRows : rows)];
  return ['', ...tableRows.map(formatTableRow), ''];
}

/** Joins `lines` with at most one blank line between two blocks. */
export function joinLines(lines: string[]): string {
  assertTextLength(lines);
  return lines
    .filter((line, index) => line !== '' || Boolean(lines[index - 1]))
    .join('\n')
    .trimEnd();
}
