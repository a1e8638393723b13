/** The average width of a bold character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;
/** Scripts from U+0E00 on mostly wrap between any two characters. */
const UNBREAKABLE_WORD = /[\w\u00c0-\u0dff]+/g;

/** Estimates the largest font size at which the longest word of `text` fits `lineWidth`. */
export function getMaxFontSize(text: string, lineWidth: number): number {
  const wordLengths = (text.match(UNBREAKABLE_WORD) ?? []).map((word) => word.length);
  return lineWidth / (CHARACTER_WIDTH_RATIO * Math.max(1, ...wordLengths));
}
