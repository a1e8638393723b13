const MIN_STREAK_CARD_COUNT = 1;
const MIN_STREAK_DURATION_SEC = 60;

export type DayActivity = {
  /** A day key. */
  date: string;
  cardsStudied: number;
  readingSec: number;
  focusSec: number;
};

export function isStreakDay({ cardsStudied, readingSec, focusSec }: DayActivity): boolean {
  return cardsStudied >= MIN_STREAK_CARD_COUNT || readingSec + focusSec >= MIN_STREAK_DURATION_SEC;
}
