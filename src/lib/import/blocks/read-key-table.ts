import { MAX_BLOCK_LINE_COUNT, readTableRows } from './block';
import type { Key, KeyList } from './choice-key';
import { readCompactKeys } from './read-compact-keys';
import type { Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { readCellTexts } from '../lines/split-cells';

/** "3", "Q3" or "Question 3.", capturing the number. */
const QUESTION_NUMBER = /^(?:q(?:uestion)?\.? ?)?(\d{1,4})[.)]?$/i;
/** "Answer", "Correct option", "Key" */
const ANSWER_HEADER = /^(?:correct(?: answers?| options?)?|ans(?:wers?|wer\(s\)|\.)?|key|option)$/i;
/** "Why", "Brief explanation" */
const EXPLANATION_HEADER = /\b(?:why|reason|explanation|rationale|justification|solution)/i;
/** "B", "(c)", "A, C" */
const LETTERS = /^\(?[A-H](?:[, &]{1,3}[A-H])*\)?$/i;
/** "N/A", "–" */
const EMPTY_CELL = /^(?:n\/a|[-–—])?$/i;

type Row = { line: Line; cells: string[] };

function matchNumber(cell: string): number | null {
  const digits = QUESTION_NUMBER.exec(cell)?.[1];
  return digits ? Number(digits) : null;
}

/** Reads "| 1 | B | 2 | A |", which has nothing but numbers and letters. */
function readPairedKeys({ line, cells }: Row): Key[] | null {
  const filledCells = cells.filter((cell) => cell !== '');
  const keys: Key[] = [];
  for (let index = 0; index < filledCells.length; index += 2) {
    const number = matchNumber(filledCells[index] ?? '');
    const text = filledCells[index + 1] ?? '';
    if (number === null || !LETTERS.test(text)) return null;
    keys.push({ number, text, explanation: '', lineRange: line });
  }
  return keys;
}

/** Reads "| Answer | B | A |" below "| Question | 1 | 2 |". The first cell of each is optional. */
function readHorizontalKeys(numberRow: Row, letterRow: Row): Key[] {
  const lineRange = { startIndex: numberRow.line.startIndex, endIndex: letterRow.line.endIndex };
  const keys = numberRow.cells.flatMap((cell, index) => {
    const number = matchNumber(cell);
    const text = letterRow.cells[index] ?? '';
    return number !== null && LETTERS.test(text)
      ? { number, text, explanation: '', lineRange }
      : [];
  });
  return keys.length > 1 ? keys : [];
}

/** Returns the column that `header` names as the answers, or else the only one that is all letters. */
function findAnswerIndex(header: string[], bodyRows: Row[]): number {
  const namedIndex = header.findIndex((label) => ANSWER_HEADER.test(label));
  if (namedIndex !== -1) return namedIndex;
  const letterIndexes = [...header.keys()].filter((index) =>
    bodyRows.every(({ cells }) => LETTERS.test(cells[index] ?? '')),
  );
  return letterIndexes.length === 1 ? (letterIndexes[0] ?? -1) : -1;
}

/** Reads a row with one number. Columns such as "Topic" or "Marks" are left out. */
function readSingleKey({ line, cells }: Row, header: string[], answerIndex: number): Key[] {
  const number = matchNumber(cells[0] ?? '');
  const text = cells[answerIndex];
  if (number === null || !text) return [];
  const explanation = cells.filter(
    (cell, index) => EXPLANATION_HEADER.test(header[index] ?? '') && !EMPTY_CELL.test(cell),
  );
  return [{ number, text, explanation: explanation.join('\n'), lineRange: line }];
}

/** Reads the keys of the Markdown table that starts at `startIndex`. */
export function readKeyTable(stream: LineStream, startIndex: number): KeyList {
  const { rows: lines, endIndex } = readTableRows(stream, startIndex, MAX_BLOCK_LINE_COUNT);
  const rows = lines.map((line) => ({ line, cells: readCellTexts(line) }));
  const header = rows[0]?.cells ?? [];
  const answerIndex = findAnswerIndex(header, rows.slice(1));
  const keys = rows.flatMap((row, index) => {
    const nextRow = rows[index + 1];
    const horizontalKeys = nextRow ? readHorizontalKeys(row, nextRow) : [];
    if (horizontalKeys.length > 0) return horizontalKeys;
    const compactKeys = readCompactKeys(row.line.text, row.line);
    if (compactKeys.length > 0) return compactKeys;
    return readPairedKeys(row) ?? readSingleKey(row, header, answerIndex);
  });
  return { keys, endIndex };
}
