const LINE_ENDING = /\r\n?|[\v\u2028\u2029]/g;
// Excludes U+200C and U+200D, which are significant in Persian, Indic scripts and emoji.
const ZERO_WIDTH_SPACE = /[\u200B\u2060\uFEFF]/g;
const NO_BREAK_SPACE = /[\u00A0\u2007\u202F]/g;
const CHARACTER_TO_NORMALIZE = new RegExp(
  [LINE_ENDING, ZERO_WIDTH_SPACE, NO_BREAK_SPACE].map(({ source }) => source).join('|'),
);
const SPACE_AT_LINE_BREAK = /\n\s|\s\n/;

export function normalizeText(text: string): string {
  if (!CHARACTER_TO_NORMALIZE.test(text)) return text;
  return text.replace(ZERO_WIDTH_SPACE, '').replace(LINE_ENDING, '\n').replace(NO_BREAK_SPACE, ' ');
}

/** Trims `text` and each of its lines. Inner blank lines are kept. */
export function trimLines(text: string): string {
  if (!text.includes('\n') || !SPACE_AT_LINE_BREAK.test(text)) return text.trim();
  return text
    .trim()
    .split('\n')
    .map((line) => line.trim())
    .join('\n');
}
