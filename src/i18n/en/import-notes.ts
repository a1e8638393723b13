export const importNotes = {} as const;
