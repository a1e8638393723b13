export const memorize = {} as const;
