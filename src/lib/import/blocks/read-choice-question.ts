import {
  attachMedia,
  getSourceRange,
  listLines,
  MAX_BLOCK_LINE_COUNT,
  type ReaderContext,
} from './block';
import { formatKeyedAnswer, formatOptions, removeTestBankFields } from './choice-key';
import { formatAnswerLines, hasExplanationLabel } from './read-answer';
import { isAnswerKeyHeading } from './read-answer-key';
import { getOptionIndex, readOptions } from './read-options';
import {
  getTextWithMarker,
  getTextWithoutLabel,
  isBlockBoundary,
  isIndentedBelow,
  type Line,
} from '../lines/line';
import {
  endsInPunctuation,
  isTitleText,
  removeFinalColon,
  startsInLowerCase,
} from '../lines/text-patterns';
import type { Block } from '../outline/outline-node';

const MAX_STEM_LINE_COUNT = 12;

/** "Which of the following…", "All are bones except", "Water boils at ___" */
const QUIZ_WORDING = /[?？؟]|___|\b(?:which|all|none|one) of the(?:se| following)\b|\bexcept\b/i;

function startsOptionList({ getLine }: ReaderContext, index: number): boolean {
  const line = getLine(index);
  if (line.kind === 'checkbox') return getLine(index - 1).kind !== 'checkbox';
  if (line.kind === 'lettered') return getOptionIndex(line) === 0;
  if (line.pair?.front.length !== 1) return false;
  const next = getLine(index + 1);
  return next.kind !== 'blank' && getOptionIndex(line) === 0 && getOptionIndex(next) === 1;
}

/** Returns the index of the first option shortly below line `index`, or -1. */
function findFirstOption(context: ReaderContext, index: number): number {
  let optionIndex = Math.max(context.optionSearchIndex, index + 1);
  const limit = index + MAX_STEM_LINE_COUNT;
  while (optionIndex < limit && !startsOptionList(context, optionIndex)) optionIndex++;
  context.optionSearchIndex = optionIndex;
  return optionIndex < limit ? optionIndex : -1;
}

/** Lettered statements above checkboxes belong to the stem. Returns the index of the options. */
function skipStatements(context: ReaderContext, listIndex: number): number {
  const maxEndIndex = listIndex + MAX_BLOCK_LINE_COUNT;
  let endIndex = listIndex;
  while (endIndex < maxEndIndex && context.getLine(endIndex).kind === 'lettered') endIndex++;
  const nextIndex = context.skipBlank(endIndex);
  return context.getLine(nextIndex).kind === 'checkbox' ? nextIndex : listIndex;
}

function isNumberedOrLabelled({ number, label }: Line): boolean {
  return number !== null || label?.kind === 'question';
}

/** Returns whether the lines above a list of options are all one question. */
function isOneStem(first: Line, otherLines: Line[]): boolean {
  if (first.label?.kind === 'answer' || first.kind === 'lettered' || first.kind === 'checkbox')
    return false;
  const isMarked =
    first.kind === 'heading'
      ? first.label !== null || first.isQuestion
      : isNumberedOrLabelled(first);
  if (first.kind === 'heading' && !isMarked)
    return otherLines.every(({ kind, text }) => kind === 'code' || text === '');
  const isTitle =
    !isMarked && isTitleText(first.text) && !startsInLowerCase(otherLines[0]?.text ?? 'a');
  if (isTitle) return false;

  let hasAsked = first.isQuestion || first.pair?.separator === 'questionMark';
  let previous = first;
  return otherLines.every((line) => {
    if (line.kind === 'code' || line.text === '') return true;
    const isNewItem =
      line.kind === first.kind && line.kind !== 'text' && !isIndentedBelow(line, first);
    if (isBlockBoundary(line) || line.label || line.kind === 'checkbox' || isNewItem) return false;
    if (line.kind === 'numbered' && !isMarked) return false;
    if (
      line.isAfterBlank &&
      (!isMarked || (hasAsked && line.kind === 'text' && first.kind !== 'heading'))
    )
      return false;
    if (line.isQuestion && hasAsked && !previous.isQuestion) return false;
    hasAsked ||= line.isQuestion;
    previous = line;
    return true;
  });
}

function appendStemLine(stem: string, line: Line): string {
  const isWrapped =
    line.kind === 'text' &&
    !line.isAfterBlank &&
    (startsInLowerCase(line.text) || !endsInPunctuation(stem));
  return `${stem}${isWrapped ? ' ' : '\n'}${getTextWithMarker(line)}`;
}

/** Returns the index after the answer line and the explanation below the options. */
function findExplanationEnd(
  context: ReaderContext,
  stem: Line,
  startIndex: number,
  isTicked: boolean,
): number {
  let endIndex = startIndex;
  let hasKey = isTicked;
  const maxEndIndex = startIndex + MAX_BLOCK_LINE_COUNT;
  while (endIndex < maxEndIndex) {
    const index = context.skipBlank(endIndex);
    const line = context.getLine(index);
    if (
      isBlockBoundary(line) ||
      line.label?.kind === 'question' ||
      isAnswerKeyHeading(context, line)
    )
      break;
    const isLabelled = line.label?.kind === 'answer' || hasExplanationLabel(line);
    if (!isLabelled) {
      const previous = context.getLine(endIndex - 1);
      const isAfterBareLabel = previous.label !== null && getTextWithoutLabel(previous) === '';
      const isNextStem =
        line.kind === 'numbered'
          ? stem.kind !== 'heading' && !isIndentedBelow(line, stem)
          : !isNumberedOrLabelled(stem) && (line.isAfterBlank || line.isQuestion);
      const isNextQuestion = isNextStem || startsOptionList(context, context.skipBlank(index + 1));
      if (!isAfterBareLabel && (!hasKey || isNextQuestion || line.headingLevel !== null)) break;
    }
    hasKey = true;
    endIndex = index + 1;
  }
  return endIndex;
}

function hasLabel({ label }: Line): boolean {
  return label !== null;
}

function hasAnswerLabel({ label }: Line): boolean {
  return label?.kind === 'answer';
}

function hasAnswerText({ kind, marker, text, label }: Line): boolean {
  return kind !== 'link' && (marker !== '' || text.length > (label?.text.length ?? 0));
}

function formatBack(options: string[], tickedIndexes: number[], lines: Line[]): string {
  const textLines = lines.filter(hasAnswerText);
  const keyLine = lines.some(hasAnswerLabel)
    ? (textLines.find(hasLabel) ?? textLines[0])
    : undefined;
  const key =
    keyLine &&
    (keyLine.kind === 'lettered' ? getTextWithMarker(keyLine) : getTextWithoutLabel(keyLine));
  const answer = key
    ? formatKeyedAnswer(options, removeTestBankFields(key))
    : formatOptions(options, tickedIndexes);
  if (keyLine && textLines.length === 1) return answer;
  const explanationLines = textLines.filter((line) => line !== keyLine);
  // The label of a link that was left out.
  if (explanationLines.at(-1)?.text.endsWith(':')) explanationLines.pop();
  if (explanationLines.length === 0) return answer;
  return `${answer}\n${removeTestBankFields(formatAnswerLines(explanationLines))}`.trim();
}

/** Reads a question with lettered or checkbox options, its key and its explanation. */
export function readChoiceQuestion(
  context: ReaderContext,
  line: Line,
  index: number,
): Block | null {
  const listIndex = findFirstOption(context, index);
  if (listIndex === -1) return null;
  const optionIndex = skipStatements(context, listIndex);
  const otherStemLines = listLines(context, index + 1, optionIndex);
  if (!isOneStem(line, otherStemLines)) return null;
  const { options, tickedIndexes, endIndex: optionEndIndex } = readOptions(context, optionIndex);
  if (options.length < 2) return null;

  const stem = otherStemLines.reduce(appendStemLine, getTextWithoutLabel(line)).trim();
  const isTicked = tickedIndexes.length > 0;
  const endIndex = findExplanationEnd(context, line, optionEndIndex, isTicked);
  const answerLines = listLines(context, optionEndIndex, endIndex);
  // Outlines have lettered points, and to-do lists have checkboxes.
  const isAmongQuestions =
    context.previousBlock?.kind === 'choice' || context.answerKeyIndex > line.startIndex;
  const isQuiz =
    answerLines.some(hasLabel) ||
    line.label !== null ||
    QUIZ_WORDING.test(stem) ||
    (line.number !== null && (isTicked || isAmongQuestions)) ||
    (isTicked && (isAmongQuestions || !isTitleText(removeFinalColon(stem))));
  if (!isQuiz) return null;

  const card = {
    front: `${stem}\n${formatOptions(options)}`.trimStart(),
    back: formatBack(options, tickedIndexes, answerLines),
    lineRange: getSourceRange(context, index, endIndex),
  };
  if (context.features.hasImage) {
    attachMedia(card, 'frontMedia', listLines(context, index, optionEndIndex));
    attachMedia(card, 'backMedia', answerLines);
  }
  answerLines.forEach((answerLine) => {
    if (answerLine.kind === 'link') context.result.skipLines(answerLine, 'unrecognized');
  });
  return { kind: 'choice', cards: [card], endIndex, options };
}
