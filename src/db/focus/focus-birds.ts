import { between } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { focusBirds } from '@/db/schema/timers';
import { countRows } from '@/db/sql/count-rows';
import { getBirdSpeciesId } from '@/lib/focus/bird-species';
import { getDayKey } from '@/lib/time/day-key';

export type FocusBird = Pick<typeof focusBirds.$inferSelect, 'id' | 'speciesId'>;

function countBirds(database: Database): number {
  return countRows(database, focusBirds);
}

/** Does nothing when the session `sessionId` already has its bird. */
export function awardBird({ database }: Transaction, sessionId: string, earnedAt: number): void {
  const speciesId = getBirdSpeciesId(countBirds(database));
  database
    .insert(focusBirds)
    .values({ id: sessionId, speciesId, dayKey: getDayKey(earnedAt), earnedAt })
    .onConflictDoNothing()
    .run();
}

/** Returns the birds from `firstDayKey` to `lastDayKey` inclusive, oldest first. */
export function listBirds(
  database: Database,
  firstDayKey: string,
  lastDayKey: string,
): FocusBird[] {
  return database
    .select({ id: focusBirds.id, speciesId: focusBirds.speciesId })
    .from(focusBirds)
    .where(between(focusBirds.dayKey, firstDayKey, lastDayKey))
    .orderBy(focusBirds.dayKey, focusBirds.earnedAt)
    .all();
}
