import { isCardStart, isTitleLine } from './classify-line';
import { findBlockEnd, joinLines, skipBlankLines } from './lines';
import { isBullet, isHeading, isSectionBreak, matchListItem, startsInLowerCase } from './markup';
import { parseNumberedVerses } from './parse-numbered-verses';
import { splitPair } from './parse-pair';
import {
  isQuestionLine,
  matchAnswerLabel,
  matchQuestionLine,
  type QuestionLine,
} from './question-line';
import { matchReference } from './verse-line';

const SECOND_CHOICE = /^B[.:)] /i;
// Four words before any separator make prose, not a term: "It has three parts: a, b and c."
const SENTENCE_WITH_SEPARATOR = /^\p{Lu}[\p{L}'’]*,?(?: \p{Ll}[\p{L}'’]*,?){3}(?!\p{L}).*\.$/u;

/** Returns whether the block at `index` answers a question that is alone in the block above. */
function isAnswerBlock(lines: string[], index: number, questionLine: string): boolean {
  const line = lines[index];
  if (!line || isSectionBreak(line)) return false;
  if (matchAnswerLabel(line) !== null) return true;
  if (isHeading(questionLine)) return !isQuestionLine(line);
  const isVerseStart =
    (lines[index + 1] && matchReference(line)) || parseNumberedVerses(lines, index, 'auto');
  if (isVerseStart || !isTitleLine(line)) return false;
  return splitPair(line) === null || SENTENCE_WITH_SEPARATOR.test(line);
}

function findAnswerEnd(lines: string[], startIndex: number, question: QuestionLine): number {
  let previousItemNumber = 0;
  return findBlockEnd(lines, startIndex, (line, index) => {
    if (isSectionBreak(line)) return true;
    if (question.inlineAnswer) return isCardStart(line);

    const item = matchListItem(line);
    if (item?.text) {
      const isNestedItem = item.number === previousItemNumber + 1;
      if (item.number - 1 === question.listNumber && !isNestedItem) return true;
      previousItemNumber = item.number;
    }
    const nextQuestion = matchQuestionLine(line);
    if (!nextQuestion || matchAnswerLabel(line) !== null) return false;
    // A first line such as "condition ? a : b" is the answer.
    return index > startIndex || !startsInLowerCase(nextQuestion.inlineAnswer);
  });
}

/** Extends a bulleted answer that ends at `answerEndIndex` over bullets after blank lines. */
function findBulletedAnswerEnd(
  lines: string[],
  answerEndIndex: number,
  question: QuestionLine,
): number {
  let endIndex = answerEndIndex;
  while (lines[endIndex] === '') {
    const nextIndex = skipBlankLines(lines, endIndex);
    const line = lines[nextIndex] ?? '';
    const isSpacedList = lines[endIndex - 2] === '';
    if (!isBullet(line) || isQuestionLine(line) || (!isSpacedList && isCardStart(line))) break;
    endIndex = findAnswerEnd(lines, nextIndex, question);
  }
  return endIndex;
}

function joinAnswerLines(firstLine: string, otherLines: string[]): string {
  // "A." is the first choice, not a label, when "B." follows.
  const isMultipleChoice = SECOND_CHOICE.test(otherLines[0] ?? '');
  const firstText = isMultipleChoice ? firstLine : (matchAnswerLabel(firstLine) ?? firstLine);
  return joinLines(firstText, otherLines, '\n');
}

/** Reads the answer below a front that ends at `frontEndIndex`. */
export function readAnswer(
  lines: string[],
  frontEndIndex: number,
  question: QuestionLine,
): { text: string; endIndex: number } {
  let startIndex = skipBlankLines(lines, frontEndIndex);
  const isAnswer =
    startIndex === frontEndIndex ||
    (!question.inlineAnswer && isAnswerBlock(lines, startIndex, lines[frontEndIndex - 1] ?? ''));
  if (!isAnswer) return { text: '', endIndex: frontEndIndex };

  const isLabelOnly = matchAnswerLabel(lines[startIndex] ?? '') === '';
  if (isLabelOnly) startIndex = skipBlankLines(lines, startIndex + 1);
  let endIndex = findAnswerEnd(lines, startIndex, question);
  if (endIndex === startIndex) return { text: '', endIndex };
  const lastLine = lines[endIndex - 1] ?? '';
  if (isBullet(lastLine) || lastLine.endsWith(':')) {
    endIndex = findBulletedAnswerEnd(lines, endIndex, question);
  }
  const text = joinAnswerLines(lines[startIndex] ?? '', lines.slice(startIndex + 1, endIndex));
  return { text, endIndex };
}
