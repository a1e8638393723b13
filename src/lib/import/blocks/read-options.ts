import { getLetterIndex } from './choice-key';
import { isDisplayFormula, isFullyEmphasized, isIndentedBelow, type Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { startsInLowerCase } from '../lines/text-patterns';

const MAX_OPTION_COUNT = 8;
const MAX_OPTION_LINE_COUNT = 30;
const TRUTH_VALUES = ['True', 'False'];
/** A forum's mark on its readers' favourite option, which would hint at the key. */
const VOTE_BADGE = ' Most Voted';

/** "✓ Whale", "Whale ✅", "Whale (correct)", "Whale *" */
const TICK =
  /^[✓✔✅]\uFE0F? *|(?:[✓✔✅]\uFE0F?|[([]correct(?: answer)?[)\]]| (?:[-–—←]|<[-=]{1,3}) ?correct(?: answer)?|(?<=[a-z]{3}) \*)$/i;
/** The mark of a wrong option, which would reveal the key as well: "Shark ❌". */
const CROSS = /^[❌✗✘] *|[❌✗✘]$/;
/** The " c. " of "Iron c. Neon", capturing the letter. */
const SECOND_COLUMN_MARKER = / \(?([c-f])[.)] /i;
/** The "B) " of "B) Owl", capturing the letter. */
const OPTION_LETTER = /^\(?([a-h])[.):] /i;
/** The "[B] " of "[B] Owl", but not of the concentration "[B] = 0.1 M". */
const BRACKETED_LETTER = /^\[[A-H]\] +(?![=<> ])/;
/** The "1 and 2" of an option that refers to others by their numbers. */
const NUMBER_REFERENCE = /\d\)? (?:and|or|&) \(?\d/;
/** Every `TICK` has one of these: "✓", "*", or the end of "correct". */
const TICK_FRAGMENT = /[✓✔✅*]|rrect|RRECT/;
/** A text with a `TICK` starts or ends with one of these. */
const TICK_INITIALS = new Set('✓✔✅');
const TICK_ENDS = new Set('✓✔✅\uFE0F)]*tTrR');
/** "[x]", "*B.", "✓ B)" */
const TICKED_MARKER = /^(?:[*✓✔✅☑☒]|\[[xX])/;

/** "[ ] Owl", "A. Owl" or "A: Owl", "- Owl" or "True". */
type OptionListKind = 'checkbox' | 'lettered' | 'bullet' | 'truthValue';

export type OptionList = { options: string[]; tickedIndexes: number[]; endIndex: number };

/** Returns 0 for the first lettered option, "A. Liver" or "A: Liver", 1 for the second, else -1. */
export function getOptionIndex({ kind, marker, pair, text }: Line): number {
  // The letter of "b)", "(B)" and "*B." is their last character but one.
  if (kind === 'lettered') return getLetterIndex(marker.charAt(marker.length - 2));
  if (text[0] === '[' && BRACKETED_LETTER.test(text)) return getLetterIndex(text.charAt(1));
  const isLetterPair =
    pair?.front.length === 1 && pair.separator !== 'equals' && pair.separator !== 'verb';
  return isLetterPair ? getLetterIndex(pair.front) : -1;
}

function isOptionContinuation(line: Line, option: Line, optionText: string): boolean {
  if (line.kind === 'code') return true;
  if (line.kind !== 'text' || line.label) return false;
  if (line.isAfterBlank && optionText !== '') return false;
  // A display formula below "(a)" is a part of a worked solution.
  if (option.text === '') return !isDisplayFormula(line);
  if (isIndentedBelow(line, option)) return line.pair?.separator !== 'colon';
  return !line.pair && startsInLowerCase(line.text) && line.text.length > 1;
}

export function hasTickedMarker({ kind, marker }: Line): boolean {
  const mayBeTicked = kind === 'checkbox' || (kind === 'lettered' && marker.length > 'B.'.length);
  return mayBeTicked && TICKED_MARKER.test(marker);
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

/** Removes the letters of "[ ] A) Lark" and "[x] B) Owl", since the front letters every option. */
function removeLetters(texts: string[]): string[] {
  const isLettered = texts.every(
    (text, index) => getLetterIndex(OPTION_LETTER.exec(text)?.[1] ?? '') === index,
  );
  return isLettered ? texts.map((text) => text.replace(OPTION_LETTER, '')) : texts;
}

/** Removes the numbers of "- 1) Lark" and "- 2) Owl", since the front letters every option. */
function removeNumbers(texts: string[]): string[] {
  const isNumbered = texts.every((text, index) => text.startsWith(`${index + 1}) `));
  if (!isNumbered || texts.some((text) => NUMBER_REFERENCE.test(text))) return texts;
  return texts.map((text) => text.slice('1) '.length));
}

export function isTruthValue({ kind, text }: Line, index: number): boolean {
  return kind === 'text' && text === TRUTH_VALUES[index];
}

function getListKind(first: Line): OptionListKind {
  if (first.kind === 'checkbox') return 'checkbox';
  if (getOptionIndex(first) === 0) return 'lettered';
  return first.kind === 'bullet' ? 'bullet' : 'truthValue';
}

/** Returns whether `line` is option `index` of the list that starts with `first`. */
function isOption(line: Line, index: number, first: Line, listKind: OptionListKind): boolean {
  switch (listKind) {
    case 'checkbox':
      return line.kind === 'checkbox';
    case 'lettered':
      return getOptionIndex(line) === index;
    case 'bullet':
      return line.kind === 'bullet' && line.indent === first.indent;
    case 'truthValue':
      return isTruthValue(line, index);
  }
}

function getOptionText({ kind, pair, text }: Line, listKind: OptionListKind): string {
  if (listKind !== 'lettered') return text;
  if (kind === 'lettered')
    return text.endsWith(VOTE_BADGE) ? text.slice(0, -VOTE_BADGE.length) : text;
  return BRACKETED_LETTER.test(text) ? text.replace(BRACKETED_LETTER, '') : (pair?.back ?? '');
}

/** Reads the options that start at `startIndex`. */
export function readOptions({ getLine, skipBlank }: LineStream, startIndex: number): OptionList {
  const first = getLine(startIndex);
  const listKind = getListKind(first);
  const isCheckboxList = listKind === 'checkbox';
  const texts: string[] = [];
  const tickedIndexes: number[] = [];
  const emphasizedIndexes: number[] = [];
  let endIndex = startIndex;
  let nextIndex = startIndex;
  let next = first;
  while (texts.length < MAX_OPTION_COUNT) {
    const option = next;
    if (!isOption(option, texts.length, first, listKind)) break;
    let text = getOptionText(option, listKind);
    const maxNextIndex = nextIndex + MAX_OPTION_LINE_COUNT;
    do {
      if (next !== option)
        text = `${text}${next.kind === 'code' ? '\n' : ' '}${next.text}`.trimStart();
      endIndex = nextIndex + 1;
      nextIndex = skipBlank(endIndex);
      next = getLine(nextIndex);
    } while (nextIndex < maxNextIndex && isOptionContinuation(next, option, text));

    const isTicked = hasTickedMarker(option) || (!isCheckboxList && hasTick(text));
    if (isTicked) tickedIndexes.push(texts.length);
    if (option.isQuoted || (option.emphasisRanges.length > 0 && isFullyEmphasized(option)))
      emphasizedIndexes.push(texts.length);
    texts.push(text);
  }

  if (isCheckboxList) return { options: removeLetters(texts), tickedIndexes, endIndex };
  if (isDistinguishing(tickedIndexes, texts.length)) {
    return {
      options: texts.map((text) => text.replace(TICK, '').replace(CROSS, '').trim()),
      tickedIndexes,
      endIndex,
    };
  }
  return {
    options: listKind === 'bullet' ? removeNumbers(texts) : splitColumns(texts),
    tickedIndexes: isDistinguishing(emphasizedIndexes, texts.length) ? emphasizedIndexes : [],
    endIndex,
  };
}
