import type { NoteDraft } from '@/lib/cards/card-content';
import { removeClozeMarks } from '@/lib/cards/cloze';
import { removeFurigana, replaceWithReadings } from '@/lib/cards/text-runs';
import { collapseWhitespace } from '@/lib/text/collapse-whitespace';

const NON_ASCII_CHARACTER = /[^\t-~]/;

/** Lists ranges instead of `\p{M}`, which includes Indic and Thai vowels and kana voicing marks. */
const IGNORED_RANGES = [
  // Latin, Greek and Cyrillic accents. U+0338 is the stroke that distinguishes "≠" from "=".
  '\u0300-\u0337\u0339-\u036F\u1AB0-\u1AFF\u1DC0-\u1DFF',
  // Hebrew vowel points and cantillation marks.
  '\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7',
  // Arabic vowel points, Quranic marks and tatweel.
  '\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED',
  // Soft hyphens, zero-width characters, direction marks and variation selectors.
  '\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF',
];
const IGNORED_CHARACTER = new RegExp(`[${IGNORED_RANGES.join('')}]`, 'g');

/** Lower-case characters that Unicode does not decompose into the ones that users type. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '\u0671': '\u0627', // Alef wasla.
  '\u0649': '\u064A', // Alef maksura.
  '\u06CC': '\u064A', // Persian yeh.
  '\u06A9': '\u0643', // Persian kaf.
  '‘': "'",
  '’': "'",
  '\u02BB': "'", // Okina.
  '\u02BC': "'", // Modifier letter apostrophe.
  '“': '"',
  '”': '"',
  '„': '"',
  '\u2010': '-', // Hyphen.
  '\u2212': '-', // Minus sign.
  '–': '-',
  '—': '-',
  '\u2044': '/', // Fraction slash.
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

function foldUnicodeText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_CHARACTER, '')
      .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character)
      // Recomposition keeps "か" from matching the first half of a decomposed "が".
      .normalize('NFC')
  );
}

/**
 * Returns `text` without letter case, accents or irregular whitespace, for substring comparison.
 * The `searchText` column stores the result, so a change here requires rebuilding that column.
 */
export function normalizeSearchText(text: string): string {
  return collapseWhitespace(
    NON_ASCII_CHARACTER.test(text) ? foldUnicodeText(text) : text.toLowerCase(),
  );
}

/**
 * Returns the value of the `searchText` column for a card. Its lines are the front, the back and
 * any topic, followed by the reading of each of those that has furigana.
 */
export function buildCardSearchText({
  front,
  back,
  topic,
}: Pick<NoteDraft, 'front' | 'back' | 'topic'>): string {
  const texts = [removeClozeMarks(front), back];
  if (topic) texts.push(topic);
  const lines = texts.map(removeFurigana);
  const readings = texts.filter((text, index) => text !== lines[index]).map(replaceWithReadings);
  return lines.concat(readings).map(normalizeSearchText).join('\n');
}
