export const pacer = {} as const;
