import { tokenizeWords, type Token } from '@/lib/text/tokenize-words';

import { removeFurigana, splitTextRuns, type TextRun } from '../cards/text-runs';

function maskToken(token: Token): string {
  return token.kind === 'word' ? token.firstLetter : token.text;
}

function maskRun({ kind, text }: TextRun): string {
  return kind === 'formula' ? text : tokenizeWords(text).map(maskToken).join('');
}

/** Replaces each word of `text` with its first letter. Punctuation, spacing and formulas stay. */
export function extractFirstLetters(text: string): string {
  return splitTextRuns(removeFurigana(text)).map(maskRun).join('');
}
