import { decodeCloze, type ClozeDeletion, type ClozeText } from '@/lib/cards/cloze';
import { CJK_RANGES } from '@/lib/text/unicode-scripts';

import { encodeCloze } from './encode-cloze';

/** The leading letters and digits of a text in a script with spaces: "es" in "es of". */
const LEADING_WORD = new RegExp(`^(?:(?![${CJK_RANGES}])[\\p{L}\\p{N}\\p{M}])*`, 'u');

/** The characters from `start` up to `oldEnd` became those from `start` up to `newEnd`. */
type TextEdit = { start: number; oldEnd: number; newEnd: number };

/** Returns the rightmost and the leftmost edit that explain the change, as "cat" to "ccat" has two. */
function findEdits(oldText: string, newText: string): [TextEdit, TextEdit] {
  const maxLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && oldText[prefixLength] === newText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    suffixLength < maxLength &&
    oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }

  const buildEdit = (start: number, keptLength: number): TextEdit => ({
    start,
    oldEnd: oldText.length - keptLength,
    newEnd: newText.length - keptLength,
  });
  return [
    buildEdit(prefixLength, Math.min(suffixLength, maxLength - prefixLength)),
    buildEdit(Math.min(prefixLength, maxLength - suffixLength), suffixLength),
  ];
}

function mapStart(start: number, edit: TextEdit): number {
  if (start >= edit.oldEnd) return start + edit.newEnd - edit.oldEnd;
  return start <= edit.start ? start : edit.newEnd;
}

function mapEnd(end: number, edit: TextEdit, newText: string): number {
  if (end < edit.start) return end;
  if (end === edit.start) {
    // Letters typed at the end of a deletion continue its last word.
    return end + (LEADING_WORD.exec(newText.slice(end, edit.newEnd))?.[0].length ?? 0);
  }
  return end >= edit.oldEnd ? end + edit.newEnd - edit.oldEnd : edit.start;
}

function mapDeletions(oldText: ClozeText, edit: TextEdit, text: string): ClozeText {
  let searchIndex = edit.start;
  const mappedDeletions = oldText.deletions.map((deletion): ClozeDeletion => {
    // An edit can span a deletion and keep its answer, as when a formula is put around it.
    const answer = oldText.text.slice(deletion.start, deletion.end);
    const isInsideEdit = deletion.start >= edit.start && deletion.end <= edit.oldEnd;
    const start = isInsideEdit ? text.slice(0, edit.newEnd).indexOf(answer, searchIndex) : -1;
    if (start === -1) {
      return {
        ...deletion,
        start: mapStart(deletion.start, edit),
        end: mapEnd(deletion.end, edit, text),
      };
    }
    searchIndex = start + answer.length;
    return { ...deletion, start, end: searchIndex };
  });
  return {
    text,
    deletions: mappedDeletions.filter(({ start, end }) => text.slice(start, end).trim() !== ''),
  };
}

function listAnswers({ text, deletions }: ClozeText): string[] {
  return deletions.map(({ start, end }) => text.slice(start, end));
}

/** Replaces the text of `clozeText`, keeping each deletion on its words. */
export function editClozeText(clozeText: ClozeText, newText: string): ClozeText {
  const oldAnswers = new Set(listAnswers(clozeText));
  const countKeptAnswers = (result: ClozeText): number =>
    listAnswers(result).filter((answer) => oldAnswers.has(answer)).length;

  const [rightEdit, leftEdit] = findEdits(clozeText.text, newText);
  const rightResult = mapDeletions(clozeText, rightEdit, newText);
  const leftResult = mapDeletions(clozeText, leftEdit, newText);
  const result =
    countKeptAnswers(leftResult) > countKeptAnswers(rightResult) ? leftResult : rightResult;

  // Marks in pasted text become deletions.
  return newText.includes('{{c') ? decodeCloze(encodeCloze(result)) : result;
}
