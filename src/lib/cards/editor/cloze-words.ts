import { findFormulas, FURIGANA } from '@/lib/cards/text-runs';
import { CJK_RANGES } from '@/lib/text/unicode-scripts';

export type TextRange = { start: number; end: number };

const WORD_CHARACTER = `(?![${CJK_RANGES}])[\\p{L}\\p{N}\\p{M}\\p{S}%]`;

/** Kanji with a reading, one CJK character, or a word with inner marks: "食[た]", "京" or "60–100". */
const WORD = new RegExp(
  `${FURIGANA.source}|[${CJK_RANGES}]|${WORD_CHARACTER}(?:[-–'’.,:/_]?${WORD_CHARACTER})*`,
  'gu',
);

function findPlainWords(text: string, { start, end }: TextRange): TextRange[] {
  return [...text.slice(start, end).matchAll(WORD)].map((match) => ({
    start: start + match.index,
    end: start + match.index + match[0].length,
  }));
}

/** Returns the ranges of `text` that one tap blanks. A formula counts as one word. */
export function findClozeWords(text: string): TextRange[] {
  const words: TextRange[] = [];
  let textIndex = 0;
  for (const { start, end } of findFormulas(text)) {
    words.push(...findPlainWords(text, { start: textIndex, end: start }), { start, end });
    textIndex = end;
  }
  return [...words, ...findPlainWords(text, { start: textIndex, end: text.length })];
}
