export const SELECTION_FILTERS = ['weak', 'starred', 'new', 'learning', 'known'] as const;

/** The cards of a session that is not over a chunk. `scopeId` identifies a set or a folder. */
export type StudySelection =
  | { kind: (typeof SELECTION_FILTERS)[number]; scopeId: string }
  | { kind: 'examPlan'; scopeId: string; dayKey: string }
  | { kind: 'missed'; scopeId: string; cardIds: string[] };
