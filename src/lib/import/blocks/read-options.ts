import { getLetterIndex } from './choice-key';
import { isFullyEmphasized, isIndentedBelow, type Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { startsInLowerCase } from '../lines/text-patterns';

const MAX_OPTION_COUNT = 8;

/** "✓ Whale", "Whale ✅", "Whale (correct)", "Whale *" */
const TICK =
  /^[✓✔✅]\uFE0F? *|(?:[✓✔✅]\uFE0F?|[([]correct(?: answer)?[)\]]| [-–—] correct|(?<=[a-z]{3}) \*)$/i;
/** The " c. " of "Iron c. Neon", capturing the letter. */
const SECOND_COLUMN_MARKER = / \(?([c-f])[.)] /i;
/** Every `TICK` has one of these: "✓", "*", or the end of "correct". */
const TICK_FRAGMENT = /[✓✔✅*]|rrect|RRECT/;
/** A text with a `TICK` starts or ends with one of these. */
const TICK_INITIALS = new Set('✓✔✅');
const TICK_ENDS = new Set('✓✔✅\uFE0F)]*tT');
const TICKED_CHECKBOXES = ['[x]', '[X]', '☑', '☒'];

type OptionList = { options: string[]; tickedIndexes: number[]; endIndex: number };

/** Returns 0 for the first lettered option, "A. Liver" or "A: Liver", 1 for the second, else -1. */
export function getOptionIndex({ kind, marker, pair }: Line): number {
  // The letter of "b)", "(B)" and "*B." is their last character but one.
  if (kind === 'lettered') return getLetterIndex(marker.charAt(marker.length - 2));
  const isLetterPair = pair?.front.length === 1 && pair.separator !== 'equals';
  return isLetterPair ? getLetterIndex(pair.front) : -1;
}

function isOptionContinuation(line: Line, option: Line): boolean {
  if (line.kind === 'code') return true;
  if (line.kind !== 'text' || line.isAfterBlank || line.label) return false;
  if (isIndentedBelow(line, option)) return line.pair?.separator !== 'colon';
  return !line.pair && startsInLowerCase(line.text) && line.text.length > 1;
}

function hasTick(text: string): boolean {
  const mayHaveTick =
    TICK_INITIALS.has(text.charAt(0)) || TICK_ENDS.has(text.charAt(text.length - 1));
  return mayHaveTick && TICK_FRAGMENT.test(text) && TICK.test(text);
}

/** A mark that every option has distinguishes none. */
function isDistinguishing(markedIndexes: number[], optionCount: number): boolean {
  return markedIndexes.length > 0 && markedIndexes.length < optionCount;
}

/** Splits the rows "a. Iron  c. Neon" and "b. Tin  d. Zinc" of options that are set in two columns. */
function splitColumns(texts: string[]): string[] {
  if (!SECOND_COLUMN_MARKER.test(texts[0] ?? '')) return texts;
  const rows = texts.map((text) => text.split(SECOND_COLUMN_MARKER));
  const fullRows = rows.filter((row) => row.length === 3);
  const isSequence = fullRows.every(
    ([, letter = ''], index) => getLetterIndex(letter) === texts.length + index,
  );
  if (fullRows.length < 2 || !isSequence || rows.some((row) => row.length > 3)) return texts;
  return [
    ...rows.map(([left = '']) => left.trim()),
    ...fullRows.map(([, , right = '']) => right.trim()),
  ];
}

/** Reads the lettered or checkbox options that start at `startIndex`. */
export function readOptions({ getLine, skipBlank }: LineStream, startIndex: number): OptionList {
  const isCheckboxList = getLine(startIndex).kind === 'checkbox';
  const texts: string[] = [];
  const tickedIndexes: number[] = [];
  const boldIndexes: number[] = [];
  let endIndex = startIndex;
  let nextIndex = startIndex;
  let next = getLine(nextIndex);
  while (texts.length < MAX_OPTION_COUNT) {
    const option = next;
    if (isCheckboxList ? option.kind !== 'checkbox' : getOptionIndex(option) !== texts.length)
      break;
    let text =
      isCheckboxList || option.kind === 'lettered' ? option.text : (option.pair?.back ?? '');
    do {
      if (next !== option)
        text = `${text}${next.kind === 'code' ? '\n' : ' '}${next.text}`.trimStart();
      endIndex = nextIndex + 1;
      nextIndex = skipBlank(endIndex);
      next = getLine(nextIndex);
    } while (isOptionContinuation(next, option));

    const isTicked = isCheckboxList
      ? TICKED_CHECKBOXES.includes(option.marker)
      : option.marker[0] === '*' || hasTick(text);
    if (isTicked) tickedIndexes.push(texts.length);
    if (option.emphasisRanges.length > 0 && isFullyEmphasized(option))
      boldIndexes.push(texts.length);
    texts.push(text);
  }

  if (isCheckboxList) return { options: texts, tickedIndexes, endIndex };
  if (isDistinguishing(tickedIndexes, texts.length)) {
    return { options: texts.map((text) => text.replace(TICK, '').trim()), tickedIndexes, endIndex };
  }
  return {
    options: splitColumns(texts),
    tickedIndexes: isDistinguishing(boldIndexes, texts.length) ? boldIndexes : [],
    endIndex,
  };
}
