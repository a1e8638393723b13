import type { NoteFormat, Segment } from '../types';
import { isCardStart } from './classify-line';
import { findBlockEnd, joinLines, skipBlankLines } from './lines';
import { matchListItem, removeMarkup, startsInLowerCase } from './markup';
import {
  isQuestionLine,
  matchAnswerLabel,
  matchQuestionLine,
  readQuestionLine,
  type QuestionLine,
} from './question-line';
import { readAnswer } from './read-answer';

// Requires a word before the separator, which excludes arithmetic such as "5 - 3" and "2x = 6".
const SEPARATOR_BEFORE_QUESTION_MARK = /^[^?？؟]*?[^\d\s?？؟]{2}( [-–—=] |::)/;
const BRACKETED_TEXT = /^[([][^()[\]]+[)\]]$/;
const ANSWER_WORD_LABEL = /^[-* ]{0,4}(?:answer|back|definition)\*{0,2}:/i;
const SYMBOL_PAIR = /^(\p{L}\S?): ./u;
const SYMBOL_SEARCH_RADIUS = 2;

/** Returns whether the line is an entry of a vocabulary list: "ça va - how are you?". */
function isPairAmongPairs(lines: string[], index: number): boolean {
  const separator = SEPARATOR_BEFORE_QUESTION_MARK.exec(lines[index] ?? '')?.[1];
  if (!separator) return false;
  const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
  // "If pH = 3, what is pOH?" above "pOH = 11" is a question, so "=" needs a pair above it.
  if (separator === ' = ' && !previousLine?.includes(separator)) return false;
  return (nextLine || previousLine)?.includes(separator) ?? false;
}

function matchSymbol(line: string): string | undefined {
  return SYMBOL_PAIR.exec(removeMarkup(line))?.[1];
}

/** Returns whether the "Q:" label is a symbol, as in "Q: heat" near "W: work" and "m: mass". */
function isSymbolAmongSymbols(lines: string[], index: number, question: QuestionLine): boolean {
  if (question.hasQuestionMark || question.inlineAnswer) return false;
  const isTerm = startsInLowerCase(question.front) || !question.front.includes(' ');
  if (!isTerm || !matchSymbol(lines[index] ?? '')) return false;

  const nextLine = lines[index + 1];
  const hasAnswerLabel = matchAnswerLabel(lines[skipBlankLines(lines, index + 1)] ?? '') !== null;
  if (hasAnswerLabel || (nextLine && !matchSymbol(nextLine))) return false;

  const otherSymbols = lines
    .slice(Math.max(0, index - SYMBOL_SEARCH_RADIUS), index + SYMBOL_SEARCH_RADIUS + 1)
    .map((line) => matchSymbol(line)?.charAt(0))
    .filter((letter) => letter !== undefined && letter.toUpperCase() !== 'Q');
  // One repeated symbol is an answer label, such as the French "R:".
  return new Set(otherSymbols).size > 1;
}

function matchQuestion(lines: string[], index: number): QuestionLine | null {
  const line = lines[index] ?? '';
  const question = matchQuestionLine(line);
  if (!question) {
    const hasAnswerLabel = ANSWER_WORD_LABEL.test(lines[index + 1] ?? '');
    const prompt = hasAnswerLabel ? readQuestionLine(line) : null;
    return prompt && !isCardStart(prompt.front) ? prompt : null;
  }
  if (question.hasLabel) return isSymbolAmongSymbols(lines, index, question) ? null : question;
  return question.listNumber === null && isPairAmongPairs(lines, index) ? null : question;
}

/** Returns the end of a labelled front, which wraps over the lines before the answer label. */
function findLabelledFrontEnd(lines: string[], wrapIndex: number, question: QuestionLine): number {
  if (matchAnswerLabel(lines[wrapIndex] ?? '') !== null) return wrapIndex;
  const endIndex = findBlockEnd(
    lines,
    wrapIndex,
    (line) => matchAnswerLabel(line) !== null || matchQuestionLine(line)?.hasLabel === true,
  );
  if (matchAnswerLabel(lines[skipBlankLines(lines, endIndex)] ?? '') !== null) return endIndex;
  return question.front === '' ? Math.min(wrapIndex + 1, endIndex) : wrapIndex;
}

/** Returns whether the text after the question mark is an instruction, such as "(2 marks)". */
function hasInstruction({ inlineAnswer }: QuestionLine, nextLine: string): boolean {
  if (!inlineAnswer || !nextLine) return false;
  return (
    matchAnswerLabel(nextLine) !== null ||
    (BRACKETED_TEXT.test(inlineAnswer) && !isCardStart(nextLine))
  );
}

/** Matches a numbered question whose question mark is on the following, wrapped line. */
function matchWrappedQuestion(line: string, nextLine: string): QuestionLine | null {
  const isWrapped =
    nextLine.endsWith('?') &&
    startsInLowerCase(nextLine) &&
    !isQuestionLine(line) &&
    matchListItem(line);
  return isWrapped ? readQuestionLine(`${line} ${nextLine}`) : null;
}

export function parseQuestion(
  lines: string[],
  startIndex: number,
  format: NoteFormat,
): Segment[] | null {
  const nextLine = lines[startIndex + 1] ?? '';
  const wrappedQuestion = matchWrappedQuestion(lines[startIndex] ?? '', nextLine);
  let question = wrappedQuestion ?? matchQuestion(lines, startIndex);
  if (!question) return null;
  if (hasInstruction(question, nextLine)) {
    question = {
      ...question,
      front: `${question.front} ${question.inlineAnswer}`,
      inlineAnswer: '',
    };
  }

  const wrapIndex = startIndex + (wrappedQuestion ? 2 : 1);
  const frontEndIndex =
    question.hasLabel && !question.inlineAnswer
      ? findLabelledFrontEnd(lines, wrapIndex, question)
      : wrapIndex;
  const front = joinLines(question.front, lines.slice(wrapIndex, frontEndIndex), ' ');
  const answer = readAnswer(lines, frontEndIndex, question);
  const back = question.inlineAnswer
    ? `${question.inlineAnswer}\n${answer.text}`.trim()
    : answer.text;

  const isListItem = question.listNumber !== null && !question.hasLabel && back === '';
  if (isListItem && format === 'auto') return null;
  return [{ startIndex, endIndex: answer.endIndex, card: { front, back } }];
}
