export const focus = {} as const;
