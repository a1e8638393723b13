export const anki = {} as const;
