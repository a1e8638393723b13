import { CJK_RANGES } from './unicode-scripts';

export type Token =
  { kind: 'word'; text: string; firstLetter: string } | { kind: 'separator'; text: string };

const WORD_CHARACTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`;
// Apostrophes, Hebrew abbreviation marks, the soft hyphen, zero-width joiners, and "15,000".
const WORD_JOINER = String.raw`['’׳״\u00AD]|\u200C|\u200D|(?<=\p{Nd})[.,٫٬](?=\p{Nd})`;
const WORD = new RegExp(`${WORD_CHARACTERS}(?:(?:${WORD_JOINER})${WORD_CHARACTERS})*`, 'gu');
// The range holds the vowels and final consonants of a decomposed Hangul syllable.
const FIRST_LETTER = /^.[\p{M}\u1160-\u11FF]*/u;
const UNSPACED_RANGES = String.raw`${CJK_RANGES}\u0E01-\u0E4E\u0E81-\u0ECE`;
const UNSPACED_LETTER = new RegExp(`[${UNSPACED_RANGES}]`, 'u');
// A character keeps its marks, a following "ー" or "々", and the Thai or Lao vowel "am".
const RECITED_WORD = new RegExp(
  String.raw`[${UNSPACED_RANGES}][\p{M}\p{Lm}\u0E33\u0EB3]*|[^${UNSPACED_RANGES}]+`,
  'gu',
);

function createWordToken(text: string): Token {
  return { kind: 'word', text, firstLetter: FIRST_LETTER.exec(text)?.[0] ?? text };
}

/**
 * Splits `text` into words and the separators between them (whitespace, punctuation, symbols).
 * Concatenating the `text` of all tokens gives the input. `firstLetter` includes combining marks.
 * In scripts without spaces, each run between punctuation marks is one word.
 */
export function tokenizeWords(text: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  for (const match of text.matchAll(WORD)) {
    const [word] = match;
    if (match.index > offset) {
      tokens.push({ kind: 'separator', text: text.slice(offset, match.index) });
    }
    tokens.push(createWordToken(word));
    offset = match.index + word.length;
  }
  if (offset < text.length) tokens.push({ kind: 'separator', text: text.slice(offset) });
  return tokens;
}

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_LETTER.test(text);
}

function splitUnspacedWord(token: Token): Token[] {
  if (token.kind === 'separator') return [token];
  return (token.text.match(RECITED_WORD) ?? []).map(createWordToken);
}

/**
 * Tokenizes like `tokenizeWords`, except that each Chinese or Japanese character and each Thai or
 * Lao grapheme cluster is a word.
 */
export function tokenizeRecitedWords(text: string): Token[] {
  const tokens = tokenizeWords(text);
  return hasUnspacedScript(text) ? tokens.flatMap(splitUnspacedWord) : tokens;
}
