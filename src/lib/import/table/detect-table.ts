import {
  findFirstCsvRow,
  findFirstTabRow,
  findHeaderRow,
  MAX_TITLE_ROW_COUNT,
  skipTitleRows,
} from './find-first-row';
import { readAnkiHeader } from './read-declarations';
import { hasText, readSampleRows, type Row, type TableSource } from './read-row';

/** Excel's "sep=;", capturing the delimiter. */
const SEPARATOR_DECLARATION = /^"?sep=([,;|\t])[",;\t ]*$/i;
/** "```csv" */
const TABLE_FENCE = /^```(?:csv|tsv|te?xt|plaintext)? *$/i;
/** Quizlet's export with semicolons between its rows: "perro,dog;gato,cat;vaca,cow". */
const SINGLE_LINE_ROWS = /^(?:[^,;\t]{1,200}([,\t])[^;\t]{1,400};(?! )){2}/;

/** A text that is one delimited table. Its lines above `startIndex` are declarations or titles. */
export type DelimitedTable = TableSource & {
  /** Whether the text says that it is a table, by a header or a declaration. */
  isDeclared: boolean;
  /** The lines that declare the format, such as "sep=;". */
  declarationRange?: { startIndex: number; endIndex: number };
  /** The columns that Anki's header names as identifiers, decks or tags. */
  metadataIndexes?: number[];
  /** Undefined if the cells decide. */
  isHtml?: boolean;
  /** Separates rows that share one line. */
  rowDelimiter?: string;
};

function startAtRow(
  source: TableSource,
  row: Row | null,
  isDeclared: boolean,
): DelimitedTable | null {
  return row && { ...source, startIndex: row.startIndex, isDeclared };
}

function detectDeclaredTable(source: TableSource): DelimitedTable | null {
  const { startIndex } = source;
  const ankiTable = readAnkiHeader(source);
  if (ankiTable) {
    const declarationRange = { startIndex, endIndex: ankiTable.startIndex };
    return { ...ankiTable, isDeclared: true, declarationRange };
  }
  const delimiter = SEPARATOR_DECLARATION.exec(source.sourceLines[startIndex] ?? '')?.[1];
  if (!delimiter) return null;
  const body = { ...source, delimiter, startIndex: startIndex + 1 };
  const table = startAtRow(body, skipTitleRows(readSampleRows(body)), true);
  return table && { ...table, declarationRange: { startIndex, endIndex: startIndex + 1 } };
}

/** A header decides the delimiter, so that cells can contain the other ones. */
function detectTableByHeader(source: TableSource): DelimitedTable | null {
  for (const delimiter of ['\t', ';', ',']) {
    const candidate = { ...source, delimiter };
    const table = startAtRow(candidate, findHeaderRow(readSampleRows(candidate)), true);
    if (table) return table;
  }
  return null;
}

function detectSingleLineTable(source: TableSource): DelimitedTable | null {
  const { sourceLines, startIndex } = source;
  const delimiter = SINGLE_LINE_ROWS.exec(sourceLines[startIndex] ?? '')?.[1];
  if (!delimiter || sourceLines.some((line, index) => index > startIndex && hasText(line)))
    return null;
  return { ...source, delimiter, rowDelimiter: ';', isDeclared: false };
}

/** Returns how many different column counts the first rows have, apart from titles. */
function countRowWidths(source: TableSource): number {
  const widths = readSampleRows(source).map(({ cells }) => cells.length);
  return new Set(widths.filter((width) => width > 1)).size;
}

function detectCsvTable(source: TableSource, delimiter: string): DelimitedTable | null {
  const plain = { ...source, delimiter };
  const punctuated = { ...plain, hasPunctuation: true };
  const hasPunctuation = countRowWidths(plain) > 1 && countRowWidths(punctuated) === 1;
  const candidate = hasPunctuation ? punctuated : plain;
  return startAtRow(candidate, findFirstCsvRow(candidate), false);
}

function detectTableInRange(source: TableSource): DelimitedTable | null {
  return (
    detectDeclaredTable(source) ??
    detectTableByHeader(source) ??
    detectSingleLineTable(source) ??
    startAtRow(source, findFirstTabRow(source), false) ??
    detectCsvTable(source, ';') ??
    detectCsvTable(source, ',')
  );
}

/** Detects a table in a code fence with a few lines around it, as chat assistants write it. */
function detectFencedTable(source: TableSource): DelimitedTable | null {
  const { sourceLines } = source;
  const leadingLines = sourceLines.slice(0, MAX_TITLE_ROW_COUNT);
  const startIndex = leadingLines.findIndex((line) => TABLE_FENCE.test(line)) + 1;
  // After a quotation mark or a tab the fence can be part of a cell, and after "?" of an answer.
  const isAfterTitles = leadingLines
    .slice(0, startIndex)
    .every((line) => !['"', '\t', '?'].some((character) => line.includes(character)));
  if (startIndex === 0 || !isAfterTitles) return null;
  const endIndex = sourceLines.indexOf('```', startIndex);
  const isLastBlock = endIndex !== -1 && sourceLines.length - endIndex <= 2 * MAX_TITLE_ROW_COUNT;
  return isLastBlock ? detectTableInRange({ ...source, startIndex, endIndex }) : null;
}

/** Returns the delimited table that `sourceLines` consist of, or null if they are notes. */
export function detectTable(sourceLines: string[]): DelimitedTable | null {
  const source = { sourceLines, delimiter: '\t', startIndex: 0, endIndex: sourceLines.length };
  return detectFencedTable(source) ?? detectTableInRange(source);
}
