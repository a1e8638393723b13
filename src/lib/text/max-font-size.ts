/** Slightly above the average advances of bold Inter. */
const LOWERCASE_WIDTH_EM = 0.58;
const UPPERCASE_WIDTH_EM = 0.72;
/** Scripts from U+0E00 on mostly wrap between any two characters. */
const UNBREAKABLE_WORD = /[\w\u00c0-\u0dff]+/g;

export function estimateWidthEm(word: string): number {
  const uppercaseCount = word.match(/\p{Lu}/gu)?.length ?? 0;
  return uppercaseCount * UPPERCASE_WIDTH_EM + (word.length - uppercaseCount) * LOWERCASE_WIDTH_EM;
}

/** Estimates the largest font size at which the longest word of `text` fits `lineWidth`. */
export function getMaxFontSize(text: string, lineWidth: number): number {
  return lineWidth / Math.max(1, ...(text.match(UNBREAKABLE_WORD) ?? []).map(estimateWidthEm));
}
