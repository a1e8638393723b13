import { getLetterIndex } from './choice-key';
import { hasAnswerWordLabel, matchPoolKey } from '../lines/classify-question';
import { getTextWithoutLabel, type Line } from '../lines/line';

/** "Which hoots? (B)", capturing the key. The "(B)" of "Name compound (B)" is part of the stem. */
const KEY_AFTER_PUNCTUATION = / ?[(（](?<=[?？:] ?.)([A-H]{1,5})[)）]$/;
/** "的是（B）。", capturing the key. The "（A）" of "电流（A）是" is a unit. */
const KEY_AFTER_IDEOGRAPH = /[(（](?<=[\u4E00-\u9FFF] ?.)([A-H]{1,5})[)）](?=[。；.]?$)/;
/** A blank that is filled in, capturing the key: "The ( B ) hoots". */
const KEY_IN_BLANK = /[(（](?=\s|[A-H]{1,5}\s)\s{0,9}([A-H]{1,5})\s{0,9}[)）]/;
/** "B" or "B, C" */
const BARE_KEY = /^[A-H](?:, ?[A-H])*$/;

const EMPTY_BLANK = '( )';
const STEM_KEY_RULES = [
  { pattern: KEY_AFTER_PUNCTUATION, replacement: '' },
  { pattern: KEY_AFTER_IDEOGRAPH, replacement: EMPTY_BLANK },
  { pattern: KEY_IN_BLANK, replacement: EMPTY_BLANK },
];

type KeyedStem = { stem: string; keyIndexes: number[] };

/** Returns whether `line` is the key of the options below it. An extra blank line ends a question. */
export function isKeyAboveOptions(line: Line | undefined, firstOption: Line): boolean {
  if (!line || !hasAnswerWordLabel(line) || line.isAfterBlank !== firstOption.isAfterBlank)
    return false;
  return BARE_KEY.test(getTextWithoutLabel(line));
}

function findKey(first: Line, stem: string): { stem: string; key: string } | null {
  const poolKey = first.label && matchPoolKey(first.label.text);
  if (poolKey) return { stem, key: poolKey };
  for (const { pattern, replacement } of STEM_KEY_RULES) {
    const key = pattern.exec(stem)?.[1];
    if (!key) continue;
    const remainder = stem.replace(pattern, replacement);
    // Several letters in brackets name the parts of a figure.
    return pattern.test(remainder) ? null : { stem: remainder, key };
  }
  return null;
}

/** Returns the key in `stem` or in the label of its `first` line, and `stem` without it, or null. */
export function splitStemKey(first: Line, stem: string, optionCount: number): KeyedStem | null {
  const match = findKey(first, stem);
  const keyIndexes = [...(match?.key ?? '')].map(getLetterIndex);
  const isValid = keyIndexes.every(
    (index, position) => index < optionCount && index > (keyIndexes[position - 1] ?? -1),
  );
  return match && isValid ? { stem: match.stem, keyIndexes } : null;
}
