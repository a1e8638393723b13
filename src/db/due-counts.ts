import { and, count, eq, lte, type SQL } from 'drizzle-orm';

import type { Database } from './database';
import { srsStates } from './schema/library';

/** The one definition of a due card, over all sets unless `setId` is given. */
export function matchDueCards(now: number, setId?: string): SQL | undefined {
  return and(
    lte(srsStates.dueAt, now),
    setId === undefined ? undefined : eq(srsStates.setId, setId),
  );
}

export function countDueCards(database: Database, now: number, setId?: string): number {
  const row = database
    .select({ dueCount: count() })
    .from(srsStates)
    .where(matchDueCards(now, setId))
    .get();
  return row?.dueCount ?? 0;
}

/** Maps each `setId` that has due cards to their count. */
export function countDueCardsBySet(database: Database, now: number): Map<string, number> {
  const rows = database
    .select({ setId: srsStates.setId, dueCount: count() })
    .from(srsStates)
    .where(matchDueCards(now))
    .groupBy(srsStates.setId)
    .all();
  return new Map(rows.map(({ setId, dueCount }) => [setId, dueCount]));
}
