/** The ranges of Chinese and Japanese characters, between any two of which a line can break. */
export const CJK_RANGES = '\\u3005-\\u3007\\u3041-\\u30FF\\u3400-\\u9FFF\\u{20000}-\\u{2FA1F}';
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;
const LETTER = /\p{L}/u;

export type TextDirection = 'ltr' | 'rtl';

/** Returns the direction of the first letter of `text`, or `null` without one. */
export function getTextDirection(text: string): TextDirection | null {
  const letter = LETTER.exec(text)?.[0];
  if (letter === undefined) return null;
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
}
