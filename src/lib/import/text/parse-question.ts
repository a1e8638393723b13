import type { NoteFormat, Segment } from '../types';
import { isCardStart } from './classify-line';
import {
  findBlockEnd,
  isBullet,
  isHeading,
  isSectionBreak,
  matchListItem,
  skipBlankLines,
  startsInLowerCase,
} from './markup';
import { parseNumberedVerses } from './parse-numbered-verses';
import {
  matchAnswerLabel,
  matchQuestionLine,
  readQuestionLine,
  type QuestionLine,
} from './question-line';
import { matchReference } from './verse-line';

const DASH_BEFORE_QUESTION_MARK = /^[^?？؟]*?\D( [-–—=] |::)/;
const ANSWER_WORD_LABEL = /^[-* ]{0,4}(?:answer|back|definition)\*{0,2}:/i;
const SECOND_CHOICE = /^B[.:] /i;

/** Returns whether the line is an entry of a vocabulary list: "ça va - how are you?". */
function isPairAmongPairs(lines: string[], index: number): boolean {
  const separator = DASH_BEFORE_QUESTION_MARK.exec(lines[index] ?? '')?.[1];
  if (!separator) return false;
  const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
  // "If 2x = 6, what is x?" above "x = 3" is a question, so "=" needs a pair above it.
  if (separator === ' = ' && !previousLine?.includes(separator)) return false;
  return (nextLine || previousLine)?.includes(separator) ?? false;
}

function matchQuestion(lines: string[], index: number): QuestionLine | null {
  const line = lines[index] ?? '';
  const question = matchQuestionLine(line);
  if (!question) {
    const hasAnswerLabel = ANSWER_WORD_LABEL.test(lines[index + 1] ?? '');
    const prompt = hasAnswerLabel ? readQuestionLine(line) : null;
    return prompt && !isCardStart(prompt.front) ? prompt : null;
  }
  const isPlain = !question.hasLabel && question.listNumber === null;
  return isPlain && isPairAmongPairs(lines, index) ? null : question;
}

/** Returns the end of a labelled front, which wraps over the lines before the answer label. */
function findLabelledFrontEnd(lines: string[], startIndex: number, question: QuestionLine): number {
  const endIndex = findBlockEnd(
    lines,
    startIndex + 1,
    (line) => matchAnswerLabel(line) !== null || matchQuestionLine(line)?.hasLabel === true,
  );
  if (matchAnswerLabel(lines[skipBlankLines(lines, endIndex)] ?? '') !== null) return endIndex;
  return question.front === '' ? Math.min(startIndex + 2, endIndex) : startIndex + 1;
}

/** Returns whether the block at `index` answers a question that is alone in the block above. */
function isAnswerBlock(lines: string[], index: number, questionLine: string): boolean {
  const line = lines[index];
  if (!line || isSectionBreak(line)) return false;
  if (matchAnswerLabel(line) !== null) return true;
  if (isHeading(questionLine)) return !matchQuestionLine(line);
  const isVerseStart =
    (matchReference(line) && lines[index + 1]) || parseNumberedVerses(lines, index, 'auto');
  return !isCardStart(line) && !isVerseStart;
}

function findAnswerEnd(lines: string[], startIndex: number, question: QuestionLine): number {
  let previousItemNumber = 0;
  return findBlockEnd(lines, startIndex, (line, index) => {
    if (isSectionBreak(line)) return true;
    if (question.inlineAnswer) return isCardStart(line);

    const itemNumber = question.listNumber === null ? undefined : matchListItem(line)?.number;
    if (itemNumber !== undefined) {
      const isNestedItem = itemNumber === previousItemNumber + 1;
      if (itemNumber - 1 === question.listNumber && !isNestedItem && /\D{2}/.test(line))
        return true;
      previousItemNumber = itemNumber;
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
    if (!isBullet(line) || matchQuestionLine(line) || (!isSpacedList && isCardStart(line))) break;
    endIndex = findAnswerEnd(lines, nextIndex, question);
  }
  return endIndex;
}

function joinAnswerLines(answerLines: string[]): string {
  // "A." is the first choice, not a label, when "B." follows.
  const isMultipleChoice = SECOND_CHOICE.test(answerLines[1] ?? '');
  return answerLines
    .map((line, index) => (index > 0 || isMultipleChoice ? line : (matchAnswerLabel(line) ?? line)))
    .filter((line) => line !== '')
    .join('\n');
}

/** Reads the answer below a front that ends at `frontEndIndex`. */
function readAnswer(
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
  if (lines.slice(startIndex, endIndex).some(isBullet)) {
    endIndex = findBulletedAnswerEnd(lines, endIndex, question);
  }
  return { text: joinAnswerLines(lines.slice(startIndex, endIndex)), endIndex };
}

export function parseQuestion(
  lines: string[],
  startIndex: number,
  format: NoteFormat,
): Segment[] | null {
  let question = matchQuestion(lines, startIndex);
  if (!question) return null;
  if (question.inlineAnswer && matchAnswerLabel(lines[startIndex + 1] ?? '') !== null) {
    // The text after the question mark is an instruction: "Why? Give two reasons."
    const front = `${question.front} ${question.inlineAnswer}`;
    question = { ...question, front, inlineAnswer: '' };
  }

  const frontEndIndex =
    question.hasLabel && !question.inlineAnswer
      ? findLabelledFrontEnd(lines, startIndex, question)
      : startIndex + 1;
  const front = [question.front, ...lines.slice(startIndex + 1, frontEndIndex)].join(' ').trim();
  const answer = readAnswer(lines, frontEndIndex, question);
  const back = question.inlineAnswer
    ? `${question.inlineAnswer}\n${answer.text}`.trim()
    : answer.text;

  const isListItem = question.listNumber !== null && !question.hasLabel && back === '';
  if (isListItem && format === 'auto') return null;
  return [{ startIndex, endIndex: answer.endIndex, card: { front, back } }];
}
