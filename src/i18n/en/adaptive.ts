export const adaptive = {} as const;
