import { desc, eq } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { brewLogs, type BrewLog } from '@/db/schema/brew';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import type { CoffeeRecipe } from '@/lib/brew/recipe';
import { getDayKey } from '@/lib/time/day-key';

type BrewLogChanges = Pick<BrewLog, 'rating' | 'taste' | 'note' | 'yieldMl'>;

/** Returns the `limit` most recent brews, newest first. */
export function listBrewLogs(database: Database, limit: number): BrewLog[] {
  return database.select().from(brewLogs).orderBy(desc(brewLogs.brewedAt)).limit(limit).all();
}

export function findBrewLog(database: Database, logId: string): BrewLog | undefined {
  return database.select().from(brewLogs).where(eq(brewLogs.id, logId)).get();
}

/** Returns the most recent brew, of any method unless `methodId` is given. */
export function findLastBrewLog(database: Database, methodId?: string): BrewLog | undefined {
  return database
    .select()
    .from(brewLogs)
    .where(methodId === undefined ? undefined : eq(brewLogs.methodId, methodId))
    .orderBy(desc(brewLogs.brewedAt))
    .limit(1)
    .get();
}

/** Inserts an unrated brew and returns its identifier. */
export function insertBrewLog(
  { database, generateId }: Transaction,
  recipe: CoffeeRecipe,
  brewedAt: number,
): string {
  const id = generateId();
  database
    .insert(brewLogs)
    .values({ ...recipe, id, brewedAt, dayKey: getDayKey(brewedAt) })
    .run();
  return id;
}

export function updateBrewLog(
  { database }: Transaction,
  logId: string,
  changes: BrewLogChanges,
): void {
  const note = changes.note && replaceNulCharacters(changes.note);
  database
    .update(brewLogs)
    .set({ ...changes, note })
    .where(eq(brewLogs.id, logId))
    .run();
}

export function deleteBrewLog({ database }: Transaction, logId: string): void {
  database.delete(brewLogs).where(eq(brewLogs.id, logId)).run();
}
