import { isAlignmentRow, isPipeRow, isSectionBreak, matchListItem } from './markup';
import { splitPair } from './parse-pair';
import { isQuestionLine } from './question-line';
import { matchReference, matchVerseNumber } from './verse-line';

/** Returns whether `line` would start a card of any format. */
export function isCardStart(line: string): boolean {
  return !isTitleLine(line) || (!isSectionBreak(line) && splitPair(line) !== null);
}

/** Returns whether `line` can be a title. Pairs can: "Spanish: week 3". */
export function isTitleLine(line: string): boolean {
  return !(
    isPipeRow(line) ||
    isAlignmentRow(line) ||
    isQuestionLine(line) ||
    matchListItem(line)?.text ||
    matchReference(line)?.text ||
    matchVerseNumber(line)?.isExplicit
  );
}
