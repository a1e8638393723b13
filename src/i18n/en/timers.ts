export const timers = {} as const;
