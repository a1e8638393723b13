export const ambience = {} as const;
