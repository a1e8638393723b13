import { and, eq, gte, max, min, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { listRowIds, matchRowIds } from '@/db/sql/row-ids';
import { groupItems } from '@/lib/collection/group-items';
import { scaleSteps, visitBatches, type Steps } from '@/lib/jobs/steps';

/** Describes some trashed cards of one set. */
type PositionRange = {
  setId: string;
  /** The first of their positions that a library card occupies. */
  firstOccupiedPosition: number | null;
  lastPosition: number | null;
};

function listPositionRanges(database: Database, trashedRowIds: number[]): PositionRange[] {
  return database
    .select({
      setId: trashedCards.setId,
      firstOccupiedPosition: min(cards.position),
      lastPosition: max(trashedCards.position),
    })
    .from(trashedCards)
    .leftJoin(
      cards,
      and(eq(cards.setId, trashedCards.setId), eq(cards.position, trashedCards.position)),
    )
    .where(matchRowIds(trashedCards, trashedRowIds))
    .groupBy(trashedCards.setId)
    .all();
}

function* shiftSetCards(database: Database, setId: string, ranges: PositionRange[]): Steps<void> {
  const occupiedPositions = ranges.flatMap((range) => range.firstOccupiedPosition ?? []);
  if (occupiedPositions.length === 0) return;

  const firstPosition = Math.min(...occupiedPositions);
  const lastPosition = Math.max(...ranges.flatMap((range) => range.lastPosition ?? []));
  const position = sql`${cards.position} + ${lastPosition - firstPosition + 1}`;
  const cardFilter = and(eq(cards.setId, setId), gte(cards.position, firstPosition));
  yield* visitBatches(listRowIds(database, cards, cardFilter), (batch) =>
    database.update(cards).set({ position }).where(matchRowIds(cards, batch)).run(),
  );
}

/** Shifts library cards that occupy positions of `trashedRowIds`, so that they follow those cards. */
export function* shiftCollidingCardsInSteps(
  database: Database,
  trashedRowIds: number[],
): Steps<void> {
  const ranges: PositionRange[] = [];
  yield* visitBatches(trashedRowIds, (batch) =>
    ranges.push(...listPositionRanges(database, batch)),
  );
  // New cards skip the positions of trashed ones, so a shift is rare and has no share of the progress.
  for (const [setId, setRanges] of groupItems(ranges, (range) => range.setId)) {
    yield* scaleSteps(shiftSetCards(database, setId, setRanges), 1, 1);
  }
}
