export type Token =
  { kind: 'word'; text: string; firstLetter: string } | { kind: 'separator'; text: string };

const WORD_CHARACTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`;
// Apostrophes, Hebrew abbreviation marks, the soft hyphen, zero-width joiners, and "15,000".
const WORD_JOINER = String.raw`['’׳״\u00AD]|\u200C|\u200D|(?<=\p{Nd})[.,٫٬](?=\p{Nd})`;
const WORD = new RegExp(`${WORD_CHARACTERS}(?:(?:${WORD_JOINER})${WORD_CHARACTERS})*`, 'gu');
// The range holds the vowels and final consonants of a decomposed Hangul syllable.
const FIRST_LETTER = /^.[\p{M}\u1160-\u11FF]*/u;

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
    tokens.push({ kind: 'word', text: word, firstLetter: FIRST_LETTER.exec(word)?.[0] ?? word });
    offset = match.index + word.length;
  }
  if (offset < text.length) tokens.push({ kind: 'separator', text: text.slice(offset) });
  return tokens;
}
