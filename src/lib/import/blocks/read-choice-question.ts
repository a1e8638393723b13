import {
  attachMedia,
  getSourceRange,
  listLines,
  MAX_BLOCK_LINE_COUNT,
  type ReaderContext,
} from './block';
import { formatOptions } from './choice-key';
import { formatStem, isStemText, listFieldLines, listLinesAboveStatements } from './choice-stem';
import { hasQuizWording, isAboveAnswerKey, isQuiz } from './detect-quiz';
import { startsOptionList } from './option-list-start';
import { findExplanationEnd, formatChoiceBack, skipKeyDivider } from './read-choice-answer';
import { readOptions } from './read-options';
import { readCombinedOptions } from './split-numbered-options';
import { isKeyAboveOptions, splitStemKey } from './stem-key';
import { isBlockBoundary, isIndentedBelow, isNumberedOrLabelled, type Line } from '../lines/line';
import { isTitleText, startsInLowerCase } from '../lines/text-patterns';
import type { Block } from '../outline/outline-node';

const MAX_STEM_LINE_COUNT = 12;
/** Below a label such as "Question 3" or "3)", a stem can have a passage or a table. */
const MAX_LABELLED_STEM_LINE_COUNT = 30;

/** Returns the index of the first option shortly below line `index`, or -1. */
function findFirstOption(context: ReaderContext, line: Line, index: number): number {
  let optionIndex = Math.max(context.optionSearchIndex, index + 1);
  const isLabelled = line.label?.kind === 'question' || line.text === '';
  const limit = index + (isLabelled ? MAX_LABELLED_STEM_LINE_COUNT : MAX_STEM_LINE_COUNT);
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

/** An exam can number the questions of its section A as "A1.", which elsewhere labels an answer. */
function hasAnswerLabel({ label, text }: Line): boolean {
  return label?.kind === 'answer' && !(label.isShort && hasQuizWording(text));
}

/** Returns whether the lines above a list of options are all one question. */
function isOneStem(first: Line, otherLines: Line[]): boolean {
  if (hasAnswerLabel(first) || first.kind === 'lettered' || first.kind === 'checkbox') return false;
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
    if (line.kind === 'tableRow') return isMarked;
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

/** Reads a question with its options, its key and its explanation. */
export function readChoiceQuestion(
  context: ReaderContext,
  line: Line,
  index: number,
): Block | null {
  const listIndex = findFirstOption(context, line, index);
  if (listIndex === -1) return null;
  const optionIndex = skipStatements(context, listIndex);
  const linesAboveOptions = listLines(context, index + 1, optionIndex);
  const fieldLines = listFieldLines(linesAboveOptions);
  const keyLine = isKeyAboveOptions(linesAboveOptions.at(-1), context.getLine(optionIndex))
    ? linesAboveOptions.pop()
    : undefined;
  const otherStemLines = linesAboveOptions.slice(fieldLines.length).filter(isStemText);
  const optionList = readOptions(context, optionIndex);
  const { options, tickedIndexes, endIndex: optionEndIndex } = optionList;
  if (options.length < 2) return null;
  if (!isOneStem(line, listLinesAboveStatements(line, otherStemLines, options))) return null;

  const fullStem = formatStem(line, otherStemLines);
  const isTicked = tickedIndexes.length > 0;
  const combination = isTicked ? null : readCombinedOptions(context, line, optionEndIndex);
  const keyIndex = skipKeyDivider(context, optionList);
  const endIndex = combination?.endIndex ?? findExplanationEnd(context, line, optionList, keyIndex);
  const answerLines = listLines(context, keyIndex, endIndex);
  if (keyLine) answerLines.unshift(keyLine);
  const hasKey = isTicked || answerLines.length > 0 || isAboveAnswerKey(context, line);
  const keyedStem = hasKey ? null : splitStemKey(line, fullStem, options.length);
  const stem = keyedStem?.stem ?? fullStem;
  if (keyedStem) optionList.tickedIndexes = keyedStem.keyIndexes;
  else if (!isQuiz(context, { first: line, stem, optionList, answerLines })) return null;

  const front = `${stem}\n${formatOptions(options)}`.trimStart();
  const card = {
    front: combination ? `${front}\n${combination.options}` : front,
    back: combination?.back ?? formatChoiceBack(optionList, answerLines),
    lineRange: getSourceRange(context, index, endIndex),
  };
  if (context.features.hasImage) {
    attachMedia(card, 'frontMedia', listLines(context, index, optionEndIndex));
    attachMedia(card, 'backMedia', answerLines);
  }
  fieldLines.forEach((fieldLine) => context.result.skipLines(fieldLine, 'unrecognized'));
  answerLines.forEach((answerLine) => {
    if (answerLine.kind === 'link') context.result.skipLines(answerLine, 'unrecognized');
  });
  return { kind: 'choice', cards: [card], endIndex, options };
}
