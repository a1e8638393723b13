import { and, count, countDistinct, eq, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { sets, srsStates } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { prepareOnce } from '@/db/sql/prepare-once';

/** The largest result of `countDueCardsUpToLimit` that is exact. */
export const DUE_COUNT_LIMIT = 10_000;

/** Matches the unsuspended review states of `setId`, or of all sets when it is `undefined`. */
export function matchReviewScope(setId?: string | Placeholder): SQL | undefined {
  return and(
    eq(srsStates.isSuspended, false),
    setId === undefined ? undefined : eq(srsStates.setId, setId),
  );
}

/** The one definition of a due card, over all sets unless `setId` is given. */
export function matchDueCards(
  now: number | Placeholder,
  setId?: string | Placeholder,
): SQL | undefined {
  return and(lte(srsStates.dueAt, now), matchReviewScope(setId));
}

/** Like `prepareOnce`, with one statement for all sets and another that takes `setId`. */
export function preparePerReviewScope<Statement>(
  prepareStatement: (database: Database, setId?: Placeholder) => Statement,
): (database: Database, setId?: string) => Statement {
  const getLibraryStatement = prepareOnce(prepareStatement);
  const getSetStatement = prepareOnce((database) =>
    prepareStatement(database, sql.placeholder('setId')),
  );
  return (database, setId) =>
    setId === undefined ? getLibraryStatement(database) : getSetStatement(database);
}

export function countDueCards(database: Database, now: number, setId?: string): number {
  return countRows(database, srsStates, matchDueCards(now, setId));
}

const getLimitedCountQuery = preparePerReviewScope((database, setId) => {
  const dueCards = database
    .select({ dueAt: srsStates.dueAt })
    .from(srsStates)
    .where(matchDueCards(sql.placeholder('now'), setId))
    .limit(DUE_COUNT_LIMIT + 1)
    .as('due_cards');
  return database.select({ dueCount: count() }).from(dueCards).prepare();
});

/** Reads one index entry per due card, and stops at `DUE_COUNT_LIMIT + 1` to bound that cost. */
export function countDueCardsUpToLimit(database: Database, now: number, setId?: string): number {
  return getLimitedCountQuery(database, setId).get({ now, setId })?.dueCount ?? 0;
}

export function countDueSets(database: Database, now: number): number {
  // The unary plus keeps SQLite from scanning all of `srs_states_by_set` for distinct values.
  const row = database
    .select({ setCount: countDistinct(sql`+${srsStates.setId}`) })
    .from(srsStates)
    .where(matchDueCards(now))
    .get();
  return row?.setCount ?? 0;
}

/** Maps each `setId` that has review states matching `condition` to their count. */
export function countStatesBySet(database: Database, condition?: SQL): Map<string, number> {
  // A cross join fixes the loop order, so SQLite reads only the due range of each set.
  const rows = database
    .select({ setId: sets.id, stateCount: count() })
    .from(sets)
    .crossJoin(srsStates)
    .where(and(eq(srsStates.setId, sets.id), condition))
    .groupBy(sets.id)
    .all();
  return new Map(rows.map(({ setId, stateCount }) => [setId, stateCount]));
}

export function countDueCardsBySet(database: Database, now: number): Map<string, number> {
  return countStatesBySet(database, matchDueCards(now));
}
