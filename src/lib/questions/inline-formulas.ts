import { findFormulas } from '@/lib/cards/text-runs';

/** Sets every formula of `text` inline at full size, so that no option stands out by its layout. */
export function inlineFormulas(text: string): string {
  let result = '';
  let textIndex = 0;
  for (const { start, end, tex } of findFormulas(text)) {
    result += `${text.slice(textIndex, start)}\\(\\displaystyle ${tex}\\)`;
    textIndex = end;
  }
  return result + text.slice(textIndex);
}
