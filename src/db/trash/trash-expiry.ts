import { and, gt, isNotNull, isNull, lte, ne, not, or, sql, type SQL } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { trashEntries } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';
import { getDayKey } from '@/lib/time/day-key';
import { getExpiryCutoff } from '@/lib/trash/retention';

const { id, deletedAt, expiryObservedDate, isRestoring } = trashEntries;

/** Matches an entry that has newly expired, or that a corrected clock has made current again. */
function matchOutdatedObservation(now: number): SQL | undefined {
  const cutoff = getExpiryCutoff(now);
  return or(
    and(lte(deletedAt, cutoff), isNull(expiryObservedDate)),
    and(gt(deletedAt, cutoff), isNotNull(expiryObservedDate)),
  );
}

export function hasOutdatedObservations(database: Database, now: number): boolean {
  return countRows(database, trashEntries, matchOutdatedObservation(now)) > 0;
}

export function updateExpiryObservations({ database, now }: Transaction): void {
  database
    .update(trashEntries)
    .set({ expiryObservedDate: sql`iif(${expiryObservedDate} is null, ${getDayKey(now)}, null)` })
    .where(matchOutdatedObservation(now))
    .run();
}

/** Gives the entries of a restored backup at least the rest of the day, however old they are. */
export function clearExpiryObservations(database: Database): void {
  database.update(trashEntries).set({ expiryObservedDate: null }).run();
}

/** Lists the entries that are expired now and also were on another day, so no clock error suffices. */
export function listPurgeableEntryIds(database: Database, now: number): string[] {
  const entryFilter = and(
    lte(deletedAt, getExpiryCutoff(now)),
    ne(expiryObservedDate, getDayKey(now)),
    not(isRestoring),
  );
  const rows = database.select({ id }).from(trashEntries).where(entryFilter).all();
  return rows.map((row) => row.id);
}
