/** `auto` is about 30 words, and a number is a count of lines. */
export const PART_SIZES = ['auto', 'stanza', 'sentence', 1, 2, 3, 4, 6, 8] as const;

export type PartSize = (typeof PART_SIZES)[number];
