import type { Line } from '../lines/line';

/** The symbols that count options besides digits and Latin letters, each in order. */
const OPTION_ALPHABETS = ['①②③④⑤⑥⑦⑧', 'абвгдежз', 'αβγδεζηθ'];
/** The "②" of "② Owl" or the "Б" of "Б) Сова", also alone, capturing the symbol. */
const OPTION_SYMBOL = /^([①-⑧]|[а-зα-θ](?=[.)]|$))/i;
/** The "2" of the bullet "- 2\) Owl", whose escape keeps Markdown from numbering it. */
const BULLET_NUMBER = /^(\d)\) /;

/** Returns 2 for a `text` that starts with "②" or "б)", or null. */
export function getSymbolNumber(text: string): number | null {
  const symbol = OPTION_SYMBOL.exec(text)?.[1]?.toLowerCase();
  if (!symbol) return null;
  return Math.max(...OPTION_ALPHABETS.map((alphabet) => alphabet.indexOf(symbol))) + 1;
}

/** Returns 1 for the first option of a list that has no Latin letters, 2 for the second, or null. */
export function getOptionNumber({ kind, number, text }: Line): number | null {
  if (kind === 'text') return getSymbolNumber(text);
  if (kind === 'bullet') return Number(BULLET_NUMBER.exec(text)?.[1]) || getSymbolNumber(text);
  return kind === 'numbered' ? number : null;
}
