export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const SRS_PHASES = ['new', 'learning', 'review', 'relearning'] as const;

export type SrsState = {
  cardId: string;
  ease: number;
  intervalDays: number;
  reps: number;
  lapses: number;
  dueAt: number;
  lastGrade: Grade | null;
  state: (typeof SRS_PHASES)[number];
};

/** A stored `SrsState`. `stability` and `difficulty` are `null` unless FSRS gave the last interval. */
export type ReviewState = SrsState & {
  lastReviewedAt: number | null;
  stability: number | null;
  difficulty: number | null;
};
