import type { NoteFormat, Segment } from '../types';
import { findBlockEnd, isSectionBreak, matchListItem, startsInLowerCase, isBullet } from './markup';
import { matchQuestionLine } from './question-line';

/** A bullet or a wrapped sentence belongs to the item above it, even with a question mark. */
function isNewQuestion(line: string): boolean {
  return matchQuestionLine(line) !== null && !isBullet(line) && !startsInLowerCase(line);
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
      (format === 'auto' && isNewQuestion(line)),
  );
  const back = [item.text, ...lines.slice(startIndex + 1, endIndex)].join('\n').trim();
  return back ? [{ startIndex, endIndex, card: { front: `Item ${item.number}`, back } }] : null;
}
