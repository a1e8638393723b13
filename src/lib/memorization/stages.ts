/** The stages through which a part is memorized, in order. */
export const STAGES = ['read', 'fade', 'recite'] as const;
export type Stage = (typeof STAGES)[number];
