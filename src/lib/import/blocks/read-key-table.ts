import { MAX_BLOCK_LINE_COUNT, readTableRows } from './block';
import type { Key, KeyList } from './choice-key';
import { readCompactKeys } from './read-compact-keys';
import type { Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { readCellTexts } from '../lines/split-cells';

/** "3", "Q3" or "Question 3.", capturing the number. */
const QUESTION_NUMBER = /^(?:q(?:uestion)?\.? ?)?(\d{1,4})[.)]?$/i;
/** "Answer", "Correct option", "Key" */
const ANSWER_HEADER = /^(?:correct(?: answers?| options?)?|ans(?:wers?|\.)?|key|option)$/i;
/** "Why", "Brief explanation" */
const EXPLANATION_HEADER = /\b(?:why|reason|explanation|rationale|justification|solution)/i;
/** "B", "(c)", "A, C" */
const LETTERS = /^\(?[A-H](?:[, &]{1,3}[A-H])*\)?$/i;

function matchNumber(cell: string): number | null {
  const digits = QUESTION_NUMBER.exec(cell)?.[1];
  return digits ? Number(digits) : null;
}

/** Reads "| 1 | B | 2 | A |", which has nothing but numbers and letters. */
function readPairedKeys(cells: string[], line: Line): Key[] | null {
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

/** Reads a row with one number. Columns such as "Topic" or "Marks" are left out. */
function readSingleKey(cells: string[], header: string[], line: Line): Key[] {
  const number = matchNumber(cells[0] ?? '');
  const text = cells[header.findIndex((label) => ANSWER_HEADER.test(label))];
  if (number === null || !text) return [];
  const explanation = cells.filter((_, index) => EXPLANATION_HEADER.test(header[index] ?? ''));
  return [{ number, text, explanation: explanation.join('\n'), lineRange: line }];
}

/** Reads the keys of the Markdown table that starts at `startIndex`. */
export function readKeyTable(stream: LineStream, startIndex: number): KeyList {
  const { rows, endIndex } = readTableRows(stream, startIndex, MAX_BLOCK_LINE_COUNT);
  const header = rows[0] ? readCellTexts(rows[0]) : [];
  const keys = rows.flatMap((row) => {
    const cells = readCellTexts(row);
    const compactKeys = readCompactKeys(row.text, row);
    if (compactKeys.length > 0) return compactKeys;
    return readPairedKeys(cells, row) ?? readSingleKey(cells, header, row);
  });
  return { keys, endIndex };
}
