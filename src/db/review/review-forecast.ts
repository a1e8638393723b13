import { and, count, desc, eq, gte, lt, min, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { folders, sets, srsStates } from '@/db/schema/library';
import { getDayStart, shiftDayKey } from '@/lib/time/day-key';
import { getMonthKey } from '@/lib/time/month-grid';

import { matchReviewScope } from './due-counts';
import { hasPendingCards } from './new-card-queue';

/** `newCards` means that pending cards enter tomorrow, before any scheduled card is due. */
export type NextReview = { kind: 'scheduled'; dueAt: number } | { kind: 'newCards' };

export type DueSet = { id: string; name: string; folderName: string; dueCount: number };

/** Returns `undefined` when no card of `setId`, or of any set without it, has been studied. */
export function findNextReview(
  database: Database,
  todayKey: string,
  setId?: string,
): NextReview | undefined {
  const row = database
    .select({ dueAt: min(srsStates.dueAt) })
    .from(srsStates)
    .where(matchReviewScope(setId))
    .get();
  const dueAt = row?.dueAt ?? null;
  const isDueByTomorrow = dueAt !== null && dueAt < getDayStart(todayKey, 2);
  if (!isDueByTomorrow && hasPendingCards(database, setId)) return { kind: 'newCards' };
  return dueAt === null ? undefined : { kind: 'scheduled', dueAt };
}

/** Overdue cards belong to `todayKey`. `dayKey` must not precede it. */
function matchDueOnDay(dayKey: string, todayKey: string): SQL | undefined {
  return and(
    dayKey === todayKey ? undefined : gte(srsStates.dueAt, getDayStart(dayKey)),
    lt(srsStates.dueAt, getDayStart(dayKey, 1)),
  );
}

/** Maps each day of `monthKey`, from `todayKey` onward, to its number of due cards. */
export function countDueCardsByDay(
  database: Database,
  monthKey: string,
  todayKey: string,
): Map<string, number> {
  const dueCounts = new Map<string, number>();
  for (
    let dayKey = `${monthKey}-01`;
    getMonthKey(dayKey) === monthKey;
    dayKey = shiftDayKey(dayKey, 1)
  ) {
    if (dayKey < todayKey) continue;
    const row = database
      .select({ dueCount: count() })
      .from(srsStates)
      .where(matchDueOnDay(dayKey, todayKey))
      .get();
    dueCounts.set(dayKey, row?.dueCount ?? 0);
  }
  return dueCounts;
}

/** Returns the sets with cards due on `dayKey`, the largest count first. */
export function listDueSets(database: Database, dayKey: string, todayKey: string): DueSet[] {
  if (dayKey < todayKey) return [];
  return database
    .select({ id: sets.id, name: sets.name, folderName: folders.name, dueCount: count() })
    .from(sets)
    .innerJoin(folders, eq(folders.id, sets.folderId))
    .crossJoin(srsStates)
    .where(and(eq(srsStates.setId, sets.id), matchDueOnDay(dayKey, todayKey)))
    .groupBy(sets.id)
    .orderBy(desc(count()), sets.name)
    .all();
}
