import type { NoteFormat, Segment } from '../types';
import { findBlockEnd, joinLines } from './lines';
import { isBullet, isSectionBreak, matchListItem, startsInLowerCase } from './markup';
import { isQuestionLine } from './question-line';
import { matchReference } from './verse-line';

/** A bullet or a wrapped sentence belongs to the item above it, even with a question mark. */
function isNewQuestion(line: string): boolean {
  return isQuestionLine(line) && !isBullet(line) && !startsInLowerCase(line);
}

export function parseListItem(
  lines: string[],
  startIndex: number,
  format: NoteFormat,
): Segment[] | null {
  const item = matchListItem(lines[startIndex] ?? '');
  if (!item) return null;
  const endIndex = findBlockEnd(
    lines,
    startIndex + 1,
    (line) =>
      matchListItem(line) !== null ||
      isSectionBreak(line) ||
      (format === 'auto' && (isNewQuestion(line) || Boolean(matchReference(line)?.text))),
  );
  const back = joinLines(item.text, lines.slice(startIndex + 1, endIndex), '\n');
  return back ? [{ startIndex, endIndex, card: { front: `Item ${item.number}`, back } }] : null;
}
