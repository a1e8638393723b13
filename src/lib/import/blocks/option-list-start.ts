import { getPreviousLine } from './block';
import { findOptionByText } from './choice-key';
import { getOptionIndex, isTruthValue, readOptions } from './read-options';
import { hasAnswerWordLabel } from '../lines/classify-question';
import { getTextWithoutLabel, isBareLabel, isNumberedOrLabelled, type Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { endsInColon } from '../lines/text-patterns';

const MIN_MARKED_OPTION_COUNT = 3;

/** The "Which" of a question that offers a choice. */
const CHOICE_WORD = /\bwhich\b/i;
/** "(choose all that apply)", "Select two", "Which of the following": several options can be marked. */
const MULTIPLE_CHOICE_PROMPT =
  /\b(?:(?:choose|select|pick|check) (?:all|two|three|[2-4])|which of the following)\b/i;
/** "None of the above" */
const CATCH_ALL_OPTION = /^(?:none|all) of (?:the above|these)\b/i;

/** Bullets below a question are its answer, unless they are marked or named as the key. */
function startsKeyedBullets(stream: LineStream, line: Line, index: number): boolean {
  const question = getPreviousLine(stream, line, index);
  const mayEndStem = question.isQuestion || question.label !== null || question.kind === 'code';
  if (!mayEndStem || question.kind === 'bullet') return false;
  const { options, tickedIndexes, endIndex } = readOptions(stream, index);
  const nextIndex = stream.skipBlank(endIndex);
  const next = stream.getLine(nextIndex);
  if (hasAnswerWordLabel(next)) {
    const keyLine = isBareLabel(next) ? stream.getLine(stream.skipBlank(nextIndex + 1)) : next;
    return findOptionByText(options, getTextWithoutLabel(keyLine)) !== -1;
  }
  const isPlainList = next.kind !== 'bullet' && !options.some(endsInColon);
  if (!isPlainList || tickedIndexes.length === 0 || options.length < MIN_MARKED_OPTION_COUNT)
    return false;
  if (MULTIPLE_CHOICE_PROMPT.test(question.text) || CATCH_ALL_OPTION.test(options.at(-1) ?? ''))
    return true;
  const hasOneMark = question.isQuestion && tickedIndexes.length === 1;
  // Notes often start an answer with a bold summary.
  const mayBeSummary = tickedIndexes[0] === 0 && !CHOICE_WORD.test(question.text);
  return hasOneMark && isNumberedOrLabelled(question) && !mayBeSummary;
}

export function startsOptionList(stream: LineStream, index: number): boolean {
  const { getLine } = stream;
  const line = getLine(index);
  if (line.kind === 'checkbox') return getLine(index - 1).kind !== 'checkbox';
  if (line.kind === 'lettered') return getOptionIndex(line) === 0;
  if (getOptionIndex(line) === 0) return getOptionIndex(getLine(index + 1)) === 1;
  if (line.kind === 'bullet') return startsKeyedBullets(stream, line, index);
  return isTruthValue(line, 0) && isTruthValue(getLine(index + 1), 1);
}

export function isAboveOptions(stream: LineStream, index: number): boolean {
  return startsOptionList(stream, stream.skipBlank(index + 1));
}
