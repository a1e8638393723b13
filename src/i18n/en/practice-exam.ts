export const practiceExam = {} as const;
