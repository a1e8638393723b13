import { isAnswerKeyHeading } from './answer-key-heading';
import { listLines, MAX_BLOCK_LINE_COUNT, type ReaderContext } from './block';
import {
  formatKeyedAnswer,
  formatOptions,
  MAX_EXPLANATION_LENGTH,
  removeTestBankFields,
} from './choice-key';
import { findKeyLine, getKey, startsKey } from './find-key-line';
import { isAboveOptions } from './option-list-start';
import { formatAnswerLines, hasExplanationLabel } from './read-answer';
import type { OptionList } from './read-options';
import { hasAnswerWordLabel } from '../lines/classify-question';
import {
  isBareLabel,
  isBlockBoundary,
  isIndentedBelow,
  isNumberedOrLabelled,
  type Line,
} from '../lines/line';

const MAX_REMARK_LINE_COUNT = 8;

/** "Why the others are wrong", "Why not A" */
const OPTION_REVIEW = /^\W{0,3}why\b[^?]{0,30}\b(?:others?|wrong|incorrect|correct|not)\b[^?]*$/i;
/** "Click for the solution", "Spoiler": the summary that hides a key. */
const KEY_SUMMARY = /^.{0,30}\b(?:answer|solution|spoiler|reveal|feedback|response)\b[^.?]{0,20}$/i;

function startsExplanation(line: Line): boolean {
  return hasExplanationLabel(line) || OPTION_REVIEW.test(line.text);
}

/** Returns the index after any rule or summary between the options and the key below them. */
export function skipKeyDivider(context: ReaderContext, optionList: OptionList): number {
  const { endIndex } = optionList;
  const index = context.skipBlank(endIndex);
  const line = context.getLine(index);
  if (line.label || (line.kind !== 'rule' && !KEY_SUMMARY.test(line.text))) return endIndex;
  const next = context.getLine(context.skipBlank(index + 1));
  const isAnswerStart =
    startsKey(next, optionList) || (line.kind !== 'rule' && startsExplanation(next));
  const isAboveKey = isAnswerStart && !isAnswerKeyHeading(context, next);
  return isAboveKey && !isAnswerKeyHeading(context, line) ? index + 1 : endIndex;
}

/** A heading such as "Answer: B" or "Explanation" ends no question. */
function endsQuestion(context: ReaderContext, line: Line): boolean {
  if (line.label?.kind === 'question' || isAnswerKeyHeading(context, line)) return true;
  if (line.kind === 'heading') return !hasAnswerWordLabel(line) && !startsExplanation(line);
  return isBlockBoundary(line);
}

/** "A2." above options numbers the next question. */
function isLabelled(context: ReaderContext, line: Line, index: number): boolean {
  if (line.label?.isShort) return !isAboveOptions(context, index);
  return hasAnswerWordLabel(line) || startsExplanation(line);
}

/** Returns whether `line`, which has no label and is at `index`, is not about the question `stem`. */
function startsOtherText(context: ReaderContext, stem: Line, line: Line, index: number): boolean {
  const isInSection = stem.kind === 'heading';
  if (line.headingLevel !== null && !isInSection) return true;
  const isNextStem =
    line.kind === 'numbered'
      ? !isInSection && !isIndentedBelow(line, stem)
      : !isNumberedOrLabelled(stem) && (line.isAfterBlank || line.isQuestion);
  // The question after "Q1." has a label too, so other lettered lines review the options.
  const mayBeStem = stem.label?.kind !== 'question' || line.isQuestion || line.number !== null;
  return isNextStem || (mayBeStem && isAboveOptions(context, index));
}

/** Returns whether `line`, directly below a bare "Answer:", is the key and not the next question. */
function isKeyBelowLabel(context: ReaderContext, stem: Line, line: Line, index: number): boolean {
  if (line.kind === 'lettered') return true;
  const hasNextNumber =
    stem.kind !== 'heading' && stem.number !== null && line.number === stem.number + 1;
  return !hasNextNumber && !line.isQuestion && !isAboveOptions(context, index);
}

/** Under the heading of one question, all text between its options and its key is about it. */
function isRemarkAboveKey(context: ReaderContext, stem: Line, startIndex: number): boolean {
  if (stem.kind !== 'heading' || stem.label === null) return false;
  const nextLine = listLines(context, startIndex, startIndex + MAX_REMARK_LINE_COUNT).find(
    (line) => line.kind !== 'text' || line.label !== null || line.isQuestion,
  );
  return nextLine !== undefined && hasAnswerWordLabel(nextLine);
}

/** Returns the index after the key and the explanation that start at `startIndex`. */
export function findExplanationEnd(
  context: ReaderContext,
  stem: Line,
  optionList: OptionList,
  startIndex: number,
): number {
  let endIndex = startIndex;
  let hasKey = optionList.tickedIndexes.length > 0;
  let length = 0;

  function continuesAnswer(line: Line, index: number): boolean {
    if (isLabelled(context, line, index)) return true;
    if (!hasKey) return startsKey(line, optionList) || isRemarkAboveKey(context, stem, index);
    return isBareLabel(context.getLine(endIndex - 1))
      ? isKeyBelowLabel(context, stem, line, index)
      : !startsOtherText(context, stem, line, index);
  }

  while (endIndex < startIndex + MAX_BLOCK_LINE_COUNT) {
    const index = context.skipBlank(endIndex);
    const line = context.getLine(index);
    length += line.text.length;
    if (length > MAX_EXPLANATION_LENGTH || endsQuestion(context, line)) break;
    if (!continuesAnswer(line, index)) break;
    hasKey = true;
    endIndex = index + 1;
  }
  return endIndex;
}

function hasAnswerText({ kind, marker, text, label }: Line): boolean {
  return kind !== 'link' && (marker !== '' || text.length > (label?.text.length ?? 0));
}

/** Returns the keyed or ticked options in full, and then the explanation among `lines`. */
export function formatChoiceBack(optionList: OptionList, lines: Line[]): string {
  const { options, tickedIndexes } = optionList;
  const textLines = lines.filter(hasAnswerText);
  const keyLine = findKeyLine(textLines, lines, optionList);
  const answer = keyLine
    ? formatKeyedAnswer(options, getKey(keyLine))
    : formatOptions(options, tickedIndexes);
  if (keyLine && textLines.length === 1) return answer;
  const explanationLines = textLines.filter((line) => line !== keyLine);
  // The label of a link that was left out.
  if (explanationLines.at(-1)?.text.endsWith(':')) explanationLines.pop();
  if (explanationLines.length === 0) return answer;
  return `${answer}\n${removeTestBankFields(formatAnswerLines(explanationLines))}`.trim();
}
