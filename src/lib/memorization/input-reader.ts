import { extractBaseLetters, getTypedLetters } from './typed-letters';

/** Checks `baseLetters`, and returns how many at their end are still being composed. */
export type LetterHandler = (baseLetters: string[]) => number;

/** Passes the new letters of `text` to `handleLetters`, and returns those that remain pending. */
type InputReader = (text: string, handleLetters: LetterHandler) => string;

/** Follows the text of one input. Pending letters are read again, as whatever replaces them. */
export function createInputReader(): InputReader {
  let checkedText = '';
  return (text, handleLetters) => {
    const pendingCount = handleLetters(getTypedLetters(checkedText, text));
    if (pendingCount === 0) {
      checkedText = text;
      return '';
    }
    const letters = extractBaseLetters(text);
    checkedText = letters.slice(0, -pendingCount).join('');
    return [...text.replace(/[^\p{L}\p{N}]/gu, '')].slice(-pendingCount).join('');
  };
}
