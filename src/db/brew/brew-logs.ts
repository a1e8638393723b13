import { and, desc, eq } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { brewLogs, type BrewLog } from '@/db/schema/brew';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import type { BrewSetup } from '@/lib/brew/coffee-plan';
import { getDayKey } from '@/lib/time/day-key';

type NewBrewLog = Omit<typeof brewLogs.$inferInsert, 'id' | 'brewedAt' | 'dayKey'>;
type BrewLogChanges = BrewSetup &
  Pick<BrewLog, 'rating' | 'taste' | 'note' | 'yieldMl' | 'durationSec'>;

/** Returns the `limit` most recent brews, newest first. */
export function listBrewLogs(database: Database, limit: number): BrewLog[] {
  return database.select().from(brewLogs).orderBy(desc(brewLogs.brewedAt)).limit(limit).all();
}

export function findBrewLog(database: Database, logId: string): BrewLog | undefined {
  return database.select().from(brewLogs).where(eq(brewLogs.id, logId)).get();
}

/** Returns the most recent brew. `methodId` and `beanId` each restrict the search when given. */
export function findLastBrewLog(
  database: Database,
  methodId?: string,
  beanId?: string | null,
): BrewLog | undefined {
  return database
    .select()
    .from(brewLogs)
    .where(
      and(
        methodId ? eq(brewLogs.methodId, methodId) : undefined,
        beanId ? eq(brewLogs.beanId, beanId) : undefined,
      ),
    )
    .orderBy(desc(brewLogs.brewedAt))
    .limit(1)
    .get();
}

/** Returns the identifier of the new log. */
export function insertBrewLog(
  { database, generateId }: Transaction,
  log: NewBrewLog,
  brewedAt: number,
): string {
  const id = generateId();
  const grindSetting = log.grindSetting && replaceNulCharacters(log.grindSetting);
  database
    .insert(brewLogs)
    .values({ ...log, id, grindSetting, brewedAt, dayKey: getDayKey(brewedAt) })
    .run();
  return id;
}

export function updateBrewLog(
  { database }: Transaction,
  logId: string,
  changes: BrewLogChanges,
): void {
  const note = changes.note && replaceNulCharacters(changes.note);
  const grindSetting = changes.grindSetting && replaceNulCharacters(changes.grindSetting);
  database
    .update(brewLogs)
    .set({ ...changes, note, grindSetting })
    .where(eq(brewLogs.id, logId))
    .run();
}

export function deleteBrewLog({ database }: Transaction, logId: string): void {
  database.delete(brewLogs).where(eq(brewLogs.id, logId)).run();
}
