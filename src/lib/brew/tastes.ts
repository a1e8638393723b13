export const TASTES = ['sour', 'bitter', 'weak', 'strong', 'balanced'] as const;
export type Taste = (typeof TASTES)[number];
