import { listLines, type ReaderContext } from './block';
import { findOptionByText } from './choice-key';
import { getOptionNumber, getSymbolNumber } from './option-number';
import { findAnswerEnd, formatAnswerLines } from './read-answer';
import { hasAnswerWordLabel } from '../lines/classify-question';
import {
  createLine,
  getTextWithMarker,
  getTextWithoutLabel,
  isBareLabel,
  type Line,
} from '../lines/line';
import type { LineStream } from '../lines/line-stream';

/** Eight options, a label and a key, each below a blank line. */
const MAX_LINE_COUNT = 20;
/** Fewer numbered lines above "Answer: 2" can be the steps of a calculation. */
const MIN_OPTION_COUNT = 4;

/** "2", "(2)" or "Option 2", capturing the number. */
const OPTION_NUMBER = /^(?:option )?\(?(\d)\)?\.?$/i;
/** The "Ответ: " of an answer line in any language. */
const ANY_LABEL = /^\p{L}[\p{L} ]{1,24}[:：] ?/u;

type NumberedChoice = { options: string; back: string };

function getTextWithNumber(line: Line): string {
  return line.kind === 'bullet' ? line.text : getTextWithMarker(line);
}

/** Returns the text of the key line `line` without its label. */
function removeKeyLabel(line: Line): string {
  return line.label ? getTextWithoutLabel(line) : line.text.replace(ANY_LABEL, '');
}

/** A label in another language needs a symbol after it, since "Total: 2" is no key. */
function isKeyLine(line: Line): boolean {
  if (hasAnswerWordLabel(line)) return true;
  return (
    line.pair !== null &&
    ANY_LABEL.test(line.text) &&
    getSymbolNumber(removeKeyLabel(line)) !== null
  );
}

/** Returns the index of the option that `key` names by its number or its text, or -1. */
function findKeyedIndex(options: string[], key: string): number {
  const symbolNumber = getSymbolNumber(key);
  // A longer key must repeat its option, since it can name several: "②, ④".
  if (symbolNumber !== null && key.length <= 'б)'.length) return symbolNumber - 1;
  const number = OPTION_NUMBER.exec(key)?.[1];
  if (!number) return findOptionByText(options, key);
  // The key "2" is ambiguous if it is also the text of an option.
  return options.includes(key) ? -1 : Number(number) - 1;
}

/** Splits "(1) Iron", "(2) Neon", "Ans: 2" below a question into options and a back, or returns null. */
export function splitNumberedOptions(lines: Line[]): NumberedChoice | null {
  const labelIndex = lines.findIndex((line, index) => getOptionNumber(line) !== index + 1);
  const labelLine = lines[labelIndex];
  if (labelIndex < 2 || !labelLine || !isKeyLine(labelLine)) return null;
  const [keyLine, ...explanationLines] = lines.slice(labelIndex + (isBareLabel(labelLine) ? 1 : 0));
  if (!keyLine) return null;
  const options = lines.slice(0, labelIndex);
  const texts = options.map(({ text }) => text);
  const correctOption = options[findKeyedIndex(texts, removeKeyLabel(keyLine))];
  if (!correctOption) return null;
  return {
    options: options.map(getTextWithNumber).join('\n'),
    back: formatAnswerLines([
      createLine('text', getTextWithNumber(correctOption), 0),
      ...explanationLines,
    ]),
  };
}

/** Returns whether `line`, at `index`, is a numbered stem above numbered options and their key. */
export function isStemOfNumberedOptions(stream: LineStream, line: Line, index: number): boolean {
  if (line.number === null || getOptionNumber(stream.getLine(stream.skipBlank(index + 1))) !== 1)
    return false;
  const lines = listLines(stream, index + 1, index + 1 + MAX_LINE_COUNT);
  return lines.findIndex(isKeyLine) >= MIN_OPTION_COUNT && splitNumberedOptions(lines) !== null;
}

/**
 * Reads the numbered options that combine the lettered statements of `stem`, such as "(2) A and C",
 * with any prompt above them and their key. They start at `startIndex`.
 */
export function readCombinedOptions(
  context: ReaderContext,
  stem: Line,
  startIndex: number,
): (NumberedChoice & { endIndex: number }) | null {
  const firstIndex = context.skipBlank(startIndex);
  const first = context.getLine(firstIndex);
  const hasPrompt =
    first.kind === 'text' && first.label === null && getOptionNumber(first) === null;
  const optionIndex = hasPrompt ? context.skipBlank(firstIndex + 1) : firstIndex;
  if (getOptionNumber(context.getLine(optionIndex)) !== 1) return null;
  const endIndex = findAnswerEnd(context, stem, optionIndex);
  const choice = splitNumberedOptions(listLines(context, optionIndex, endIndex));
  if (!choice) return null;
  const options = hasPrompt ? `${first.text}\n${choice.options}` : choice.options;
  return { options, back: choice.back, endIndex };
}
