export const setDetail = {} as const;
