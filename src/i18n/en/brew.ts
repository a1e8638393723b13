export const brew = {} as const;
