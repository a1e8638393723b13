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
/** Every `TICK` has one of these. */
const TICK_FRAGMENTS = ['✓', '✔', '✅', '*', 'rrect', 'RRECT'];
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
  return TICK_FRAGMENTS.some((fragment) => text.includes(fragment)) && TICK.test(text);
}

function listMarkedIndexes(isMarked: boolean[]): number[] {
  // A mark that every option has distinguishes none.
  if (!isMarked.includes(true) || !isMarked.includes(false)) return [];
  return isMarked.flatMap((value, index) => (value ? [index] : []));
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
  const optionLines: Line[] = [];
  const texts: string[] = [];
  let endIndex = startIndex;
  while (texts.length < MAX_OPTION_COUNT) {
    const index = skipBlank(endIndex);
    const option = getLine(index);
    if (isCheckboxList ? option.kind !== 'checkbox' : getOptionIndex(option) !== texts.length)
      break;
    let text =
      isCheckboxList || option.kind === 'lettered' ? option.text : (option.pair?.back ?? '');
    endIndex = index + 1;
    for (let next = getLine(skipBlank(endIndex)); isOptionContinuation(next, option);) {
      text = `${text}${next.kind === 'code' ? '\n' : ' '}${next.text}`.trimStart();
      endIndex = skipBlank(endIndex) + 1;
      next = getLine(skipBlank(endIndex));
    }
    optionLines.push(option);
    texts.push(text);
  }

  if (isCheckboxList) {
    const tickedIndexes = optionLines.flatMap(({ marker }, index) =>
      TICKED_CHECKBOXES.includes(marker) ? [index] : [],
    );
    return { options: texts, tickedIndexes, endIndex };
  }
  const tickedIndexes = listMarkedIndexes(
    texts.map(
      (text, index) => hasTick(text) || optionLines[index]?.marker.startsWith('*') === true,
    ),
  );
  if (tickedIndexes.length > 0) {
    return { options: texts.map((text) => text.replace(TICK, '').trim()), tickedIndexes, endIndex };
  }
  return {
    options: splitColumns(texts),
    tickedIndexes: listMarkedIndexes(optionLines.map(isFullyEmphasized)),
    endIndex,
  };
}
