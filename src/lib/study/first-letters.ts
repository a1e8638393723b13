import { tokenizeWords, type Token } from './tokenize-words';

function maskToken(token: Token): string {
  return token.kind === 'word' ? token.firstLetter : token.text;
}

/** Replaces each word of `text` with its first letter. Punctuation and whitespace are kept. */
export function extractFirstLetters(text: string): string {
  return tokenizeWords(text).map(maskToken).join('');
}
