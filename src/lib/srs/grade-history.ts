import type { Grade } from './types';
import { getPercent } from '../number/get-percent';

export type GradeEntry = { cardId: string; sessionId: string; grade: Grade; durationMs: number };

export type GradeSummary<Entry> = {
  cardCount: number;
  /** The share of grades other than Again. */
  recalledPercent: number;
  durationMs: number;
  /** The last entry of each card whose last grade was Again. */
  misses: Entry[];
};

/**
 * Summarizes the latest session of `history`, which holds several when the screen was left open.
 * Returns `null` for an empty `history`.
 */
export function summarizeGrades<Entry extends GradeEntry>(
  history: readonly Entry[],
): GradeSummary<Entry> | null {
  const latestSessionId = history.at(-1)?.sessionId;
  const entries = history.filter(({ sessionId }) => sessionId === latestSessionId);
  if (entries.length === 0) return null;

  const lastEntriesByCard = new Map(entries.map((entry) => [entry.cardId, entry]));
  const recalledCount = entries.filter(({ grade }) => grade !== 'again').length;
  return {
    cardCount: lastEntriesByCard.size,
    recalledPercent: getPercent(recalledCount, entries.length),
    durationMs: entries.reduce((totalMs, entry) => totalMs + entry.durationMs, 0),
    misses: [...lastEntriesByCard.values()].filter(({ grade }) => grade === 'again'),
  };
}
