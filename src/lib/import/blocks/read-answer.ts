import { isAnswerKeyHeading } from './answer-key-heading';
import { MAX_BLOCK_LINE_COUNT, type ReaderContext } from './block';
import { isClozeLine } from './read-cloze';
import { hasAnswerWordLabel } from '../lines/classify-question';
import {
  getTextWithMarker,
  getTextWithoutLabel,
  hasAnswerMarker,
  isBareLabel,
  isBlockBoundary,
  isDisplayFormula,
  isIndentedBelow,
  isListLine,
  type Line,
} from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import {
  endsInColon,
  endsInPunctuation,
  endsSentence,
  isInstruction,
  isTitleText,
  startsInLowerCase,
  startsWithInterrogative,
} from '../lines/text-patterns';

const MAX_WRAPPED_LINE_COUNT = 4;
/** A shorter line was ended by its writer, not by the width of a page. */
const MIN_WRAPPED_LINE_LENGTH = 50;

/** "Explanation: ", "Rationale" */
const EXPLANATION_LABEL =
  /^(?:explanation|rational(?:e|ization)|reason(?:ing)?|solution)s? ?(?:[:–—-]|$)/i;

export function hasExplanationLabel({ text }: Line): boolean {
  return EXPLANATION_LABEL.test(text);
}

/** Returns the index after a question that starts at `startIndex` and is wrapped, or -1. */
export function findWrappedQuestionEnd({ getLine }: LineStream, startIndex: number): number {
  const first = getLine(startIndex);
  for (let index = startIndex + 1; index <= startIndex + MAX_WRAPPED_LINE_COUNT; index++) {
    const line = getLine(index);
    if (line.kind !== 'text' || line.pair || line.label || first.pair) return -1;
    if (!startsInLowerCase(line.text) || endsSentence(getLine(index - 1).text)) return -1;
    if (!line.isQuestion) continue;
    const isWrapped =
      startsWithInterrogative(first.text) ||
      (first.text.length >= MIN_WRAPPED_LINE_LENGTH && !startsInLowerCase(first.text));
    return isWrapped ? index + 1 : -1;
  }
  return -1;
}

/** Returns whether `line` is the next numbered question, as opposed to an item of the answer. */
function isNextNumberedQuestion(line: Line, question: Line, innerNumber: number): boolean {
  if (line.kind !== 'numbered' || isIndentedBelow(line, question)) return false;
  if (line.isQuestion || line.pair?.separator === 'questionMark') return true;
  return question.kind === 'numbered' && line.number !== innerNumber + 1 && line.text !== '';
}

function startsOtherBlock(context: ReaderContext, line: Line, question: Line): boolean {
  return (
    isBlockBoundary(line) ||
    isClozeLine(line) ||
    (question.number !== null && isAnswerKeyHeading(context, line))
  );
}

function startsNextQuestion(
  context: ReaderContext,
  line: Line,
  index: number,
  question: Line,
  isFirstLine: boolean,
): boolean {
  if (line.label)
    return (
      line.label.kind !== 'answer' && (line.label.kind === 'question' || question.label !== null)
    );
  // The "c)" below the question "b)" is the next part of an exercise.
  if (line.kind === 'bullet' || line.kind === 'lettered')
    return (
      question.kind === line.kind && !isIndentedBelow(line, question) && !hasAnswerMarker(line)
    );
  if (line.kind !== 'text' || isIndentedBelow(line, question)) return false;
  if (line.isQuestion) return true;
  if (line.pair?.separator === 'questionMark') {
    return startsWithInterrogative(line.text) || (!isFirstLine && !line.pair.isAmbiguous);
  }
  return (
    !isFirstLine &&
    startsWithInterrogative(line.text) &&
    findWrappedQuestionEnd(context, index) !== -1
  );
}

/** Returns whether the block at `index` answers a question that stands alone in its own block. */
function isAnswerBlock({ getLine }: LineStream, index: number): boolean {
  const line = getLine(index);
  if (line.kind !== 'text' || line.label) return true;
  const isWordList =
    line.pair?.separator === 'dash' &&
    startsInLowerCase(line.text) &&
    !endsInPunctuation(line.text);
  const isListHeading = isListLine(getLine(index + 1)) && isTitleText(line.text);
  return !isWordList && !isListHeading;
}

/** Returns whether the block at `index` continues an answer that ends with `last`. */
function continuesAnswer(
  { getLine }: LineStream,
  index: number,
  question: Line,
  last: Line,
): boolean {
  const line = getLine(index);
  if (question.kind === 'heading' || isIndentedBelow(line, question)) return true;
  if (line.kind === 'code' || line.text === '') return true;
  if (line.label || hasExplanationLabel(line) || endsInColon(last.text)) return true;
  if (isBareLabel(last)) return true;
  if (line.kind === 'bullet') return last.kind === 'bullet' && (last.isAfterBlank || !line.pair);
  if (line.kind === 'numbered') return last.number !== null && line.number === last.number + 1;
  if (line.kind !== 'text' || (line.pair && !line.pair.isAmbiguous) || isInstruction(line.text))
    return false;
  if (isDisplayFormula(line)) return true;
  const isSentence =
    endsSentence(line.text) ||
    (line.text.length >= MIN_WRAPPED_LINE_LENGTH && getLine(index + 1).kind === 'text');
  return (
    isSentence && (endsSentence(last.text) || last.kind === 'code') && !getLine(index + 1).label
  );
}

/** Returns the index after the answer that starts at `startIndex`, which may be empty. */
export function findAnswerEnd(context: ReaderContext, question: Line, startIndex: number): number {
  let endIndex = startIndex;
  let innerNumber = 0;
  const maxEndIndex = startIndex + MAX_BLOCK_LINE_COUNT;
  while (endIndex < maxEndIndex) {
    const index = context.skipBlank(endIndex);
    const line = context.getLine(index);
    const isFirstLine = endIndex === startIndex;
    if (startsNextQuestion(context, line, index, question, isFirstLine)) break;
    if (startsOtherBlock(context, line, question)) break;
    if (isNextNumberedQuestion(line, question, innerNumber)) break;
    if (line.isAfterBlank) {
      const isPartOfAnswer = isFirstLine
        ? isAnswerBlock(context, index)
        : continuesAnswer(context, index, question, context.getLine(endIndex - 1));
      if (!isPartOfAnswer) break;
    }
    if (line.kind === 'numbered' && !isIndentedBelow(line, question))
      innerNumber = line.number ?? 0;
    // A key ends the numbered options above it.
    else if (hasAnswerWordLabel(line)) innerNumber = 0;
    endIndex = index + 1;
  }
  return endIndex;
}

/** Returns the text of `line` without an answer label, which "A." is if no "B." follows it. */
function formatFirstLine(line: Line, nextLine: Line | undefined): string {
  if (line.label?.kind === 'answer') return getTextWithoutLabel(line);
  return hasAnswerMarker(line) && nextLine?.kind !== 'lettered'
    ? line.text
    : getTextWithMarker(line);
}

/** Joins `lines` as typed. Paragraphs stay apart, and nested list items keep their indentation. */
export function formatAnswerLines(lines: Line[]): string {
  let answer = '';
  let listIndent = Infinity;
  lines.forEach((line, index) => {
    const isListItem = isListLine(line);
    if (isListItem) listIndent = Math.min(listIndent, line.indent);
    if (answer === '') {
      answer = formatFirstLine(line, lines[index + 1]);
    } else if (isListItem) {
      answer += `\n${' '.repeat(line.indent - listIndent)}${getTextWithMarker(line)}`;
    } else if (line.text !== '') {
      answer += `${line.isAfterBlank ? '\n\n' : '\n'}${line.text}`;
    }
  });
  return answer;
}
