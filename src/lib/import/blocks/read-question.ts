import { isAnswerKeyHeading } from './answer-key-heading';
import { attachMedia, findBlockEnd, getSourceRange, listLines, type ReaderContext } from './block';
import { findAnswerEnd, findWrappedQuestionEnd, formatAnswerLines } from './read-answer';
import { isStemOfNumberedOptions, splitNumberedOptions } from './split-numbered-options';
import { hasAnswerWordLabel } from '../lines/classify-question';
import {
  getTextWithMarker,
  getTextWithoutLabel,
  hasAnswerMarker,
  isBareLabel,
  isBlockBoundary,
  isIndentedBelow,
  type Line,
} from '../lines/line';
import { MAX_QUESTION_LINE_COUNT } from '../lines/line-stream';
import {
  countWords,
  endsInColon,
  endsSentence,
  isInstruction,
  startsWithInterrogative,
} from '../lines/text-patterns';
import { findParent } from '../outline/find-parent';
import type { Block } from '../outline/outline-node';

const MAX_FRONT_LINE_COUNT = 10;
const MAX_TERM_WORD_COUNT = 3;

/** The " A: " of "Q: Largest ocean A: Pacific". */
const INLINE_ANSWER_LABEL = / (?:A|Ans|Answer): /;
/** "the following code", "this program": the code below belongs to the question. */
const CODE_REFERENCE =
  /\b(?:(?:this|following|below) (?:\S+ )?(?:code|program|snippet|function|query|loop)|(?:code|program|snippet) below)\b/i;
/** The "W" of "W: work". "A" and "R" label answers. */
const SYMBOL = /^[^AQR]\S?$/;

/** "Q: heat" among "W: work" and "m: mass" defines a symbol. */
function isSymbolDefinition({ getLine }: ReaderContext, line: Line, index: number): boolean {
  const next = getLine(index + 1);
  if (next.label?.kind === 'answer' || line.pair?.front !== 'Q') return false;
  if (line.isQuestion || isInstruction(line.pair.back)) return false;
  const neighbour = isBlockBoundary(next) ? getLine(index - 1) : next;
  return SYMBOL.test(neighbour.pair?.front ?? '');
}

/** Distinguishes the pair "ça va - how are you?" from the question "Rome - who founded it?". */
function isPairWithQuestionBack(
  context: ReaderContext,
  { pair, text }: Line,
  index: number,
): boolean {
  if (!pair) return false;
  const next = context.nextLine;
  const isInterrogative = startsWithInterrogative(text);
  if (next.label?.kind === 'answer') return false;
  if (
    isInterrogative &&
    (pair.separator === 'equals' || countWords(pair.front) > MAX_TERM_WORD_COUNT)
  )
    return false;
  const isAmongPairs = [context.getLine(index - 1), next].some(
    (line) => line.pair?.separator === pair.separator,
  );
  return isAmongPairs || (!isInterrogative && (isBlockBoundary(next) || next.isQuestion));
}

/**
 * Returns the index of the answer label under the heading of a question, or -1. An outline would
 * take "Question 1", or an "Answer" that stands alone on its line, for a front.
 */
function findHeadingAnswerLabel(context: ReaderContext, heading: Line, index: number): number {
  const firstIndex = context.skipBlank(index + 1);
  const hasStem = getTextWithoutLabel(heading) !== '';
  if (isBlockBoundary(context.getLine(firstIndex))) return -1;
  const maxIndex = hasStem ? firstIndex : index + MAX_QUESTION_LINE_COUNT;
  for (let other = hasStem ? firstIndex : firstIndex + 1; other <= maxIndex; other++) {
    const line = context.getLine(other);
    if (line.kind !== 'blank' && isBlockBoundary(line)) break;
    if (line.label?.kind !== 'answer') continue;
    if (isBareLabel(line) || (!hasStem && hasAnswerWordLabel(line))) return other;
  }
  return -1;
}

/** In an outline, a question's answer is its children and never the lines beside it. */
function isInOutline(context: ReaderContext, line: Line, index: number): boolean {
  const next = context.nextLine;
  if (line.kind === 'heading')
    return (
      findHeadingAnswerLabel(context, line, index) === -1 &&
      !isStemOfNumberedOptions(context, line, index)
    );
  if (next.label?.kind === 'answer') return false;
  if (line.kind === 'bullet' || line.kind === 'checkbox') {
    if (isIndentedBelow(next, line)) return true;
    const isAloneInBlock = line.isAfterBlank && line.indent === 0 && line.isQuestion;
    if (next.kind === 'text') return next.isAfterBlank && !isAloneInBlock;
    return !(isAloneInBlock && next.number === 1 && !next.isQuestion);
  }
  if (line.indent === 0) return false;
  const parentLine = findParent(context.openNode, line)?.line;
  return parentLine?.headingLevel === null && isIndentedBelow(line, parentLine);
}

/** Returns the index of the answer label in the block below `line`, or -1. */
function findAnswerLabel(context: ReaderContext, line: Line, index: number): number {
  const labelIndex = findBlockEnd(
    context,
    index + 1,
    (next, nextIndex) =>
      next.label !== null ||
      (hasAnswerMarker(next) && line.label !== null) ||
      (next.kind === line.kind && next.kind !== 'text') ||
      (next.isQuestion && line.isQuestion) ||
      nextIndex > index + MAX_FRONT_LINE_COUNT,
  );
  const labelLine = context.getLine(labelIndex);
  if (hasAnswerMarker(labelLine)) return labelIndex;
  const isBulletAmongOthers = labelLine.kind === 'bullet' && labelIndex > index + 1;
  const isAnswer =
    labelLine.label?.kind === 'answer' && (line.label !== null || hasAnswerWordLabel(labelLine));
  return isAnswer && !isBulletAmongOthers ? labelIndex : -1;
}

/** A bare "Answer" serves only an instruction or a numbered line, since it can also be a heading. */
function isAnsweredBelow(context: ReaderContext, line: Line, next: Line): boolean {
  if (line.label || !hasAnswerWordLabel(next)) return false;
  if (!isBareLabel(next)) return true;
  const isTask = isInstruction(line.text) || line.kind === 'numbered';
  return isTask && !isAnswerKeyHeading(context, next);
}

/** "3. An owl flies 2 km." belongs to the question below it, if a quotation or a label answers that. */
function isSetupOfQuestion(context: ReaderContext, line: Line, index: number): boolean {
  const question = context.nextLine;
  if (line.kind !== 'numbered' || question.kind !== 'text' || !question.isQuestion) return false;
  const answer = context.getLine(context.skipBlank(context.skipBlank(index + 1) + 1));
  const isQuoted = (answer.isQuoted || answer.text.startsWith('> ')) && !question.isQuoted;
  const isAnswered = isQuoted || hasAnswerWordLabel(answer);
  return isAnswered && question.label === null && endsSentence(line.text);
}

/** Returns the index after the front that starts with `line`, or -1 if `line` asks nothing. */
function findFrontEnd(context: ReaderContext, line: Line, index: number, next: Line): number {
  if (line.label?.kind === 'front') return next.label?.kind === 'answer' ? index + 1 : -1;
  const isAsked =
    line.label?.kind === 'question'
      ? !isSymbolDefinition(context, line, index)
      : line.isQuestion && !isPairWithQuestionBack(context, line, index);
  if (isAsked) {
    const findLabel = line.kind === 'heading' ? findHeadingAnswerLabel : findAnswerLabel;
    const labelIndex = findLabel(context, line, index);
    if (labelIndex !== -1) return labelIndex;
    // "Question 1" alone on its line.
    if (getTextWithoutLabel(line) === '')
      return isBlockBoundary(next) ? -1 : context.skipBlank(index + 1) + 1;
    if (next.kind === 'code' && CODE_REFERENCE.test(line.text))
      return context.skipBlank(index + 1) + 1;
    return line.isQuestion
      ? index + 1
      : Math.max(index + 1, findWrappedQuestionEnd(context, index));
  }
  if (isAnsweredBelow(context, line, next)) return index + 1;
  if (isStemOfNumberedOptions(context, line, index)) return index + 1;
  if (isSetupOfQuestion(context, line, index)) return context.skipBlank(index + 1) + 1;
  if (next.kind !== 'text' || next.isAfterBlank) return -1;
  const isAmongPairs = line.pair !== null && next.pair !== null;
  if (isAmongPairs) return -1;
  if (isInstruction(line.text) && !endsInColon(line.text) && !isInstruction(next.text))
    return index + 1;
  return findWrappedQuestionEnd(context, index);
}

function formatFront({ getLine }: ReaderContext, startIndex: number, endIndex: number): string {
  let front = getTextWithoutLabel(getLine(startIndex));
  for (let index = startIndex + 1; index < endIndex; index++) {
    const line = getLine(index);
    if (line.kind !== 'blank')
      front += `${line.kind === 'text' ? ' ' : '\n'}${getTextWithMarker(line)}`;
  }
  return front.trim();
}

function isCode({ kind }: Line): boolean {
  return kind === 'code';
}

/** Splits "Q: Capital of Peru? Lima" and "Q: Largest ocean A: Pacific", or returns null. */
function splitInlineAnswer(line: Line, next: Line): { front: string; back: string } | null {
  if (line.label?.kind !== 'question' || next.label?.kind === 'answer') return null;
  const text = getTextWithoutLabel(line);
  const label = text.includes(': ') && INLINE_ANSWER_LABEL.exec(text);
  if (label)
    return { front: text.slice(0, label.index), back: text.slice(label.index + label[0].length) };
  if (line.pair?.separator !== 'questionMark') return null;
  return { front: line.pair.front.slice(line.label.text.length), back: line.pair.back };
}

/** Reads a question or an instruction outside an outline, with its answer as typed. */
export function readQuestion(context: ReaderContext, line: Line, index: number): Block | null {
  const next = context.nextLine;
  const frontEndIndex = findFrontEnd(context, line, index, next);
  if (frontEndIndex === -1 || isInOutline(context, line, index)) return null;

  const endIndex = findAnswerEnd(context, line, frontEndIndex);
  const inlineCard = frontEndIndex === index + 1 ? splitInlineAnswer(line, next) : null;
  if (endIndex === frontEndIndex && !line.label) {
    const isListItem = line.kind !== 'text' && context.format === 'auto';
    if (isListItem || !context.getLine(endIndex - 1).isQuestion || next.kind === 'tableRow')
      return null;
  }

  const answerLines = listLines(context, frontEndIndex, endIndex);
  const answer = formatAnswerLines(answerLines);
  const card = {
    front: inlineCard?.front ?? formatFront(context, index, frontEndIndex),
    back: inlineCard ? `${inlineCard.back}\n${answer}`.trim() : answer,
    lineRange: getSourceRange(context, index, endIndex),
  };
  const choice = !inlineCard && splitNumberedOptions(answerLines);
  if (choice) {
    card.front += `\n${choice.options}`;
    card.back = choice.back;
  }
  if (context.features.hasImage) {
    attachMedia(card, 'frontMedia', listLines(context, index, frontEndIndex));
    attachMedia(card, 'backMedia', answerLines);
  }
  const hasCode = answerLines.some(isCode);
  return { kind: hasCode ? 'codeQuestion' : 'question', cards: [card], endIndex };
}
