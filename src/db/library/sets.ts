import { desc, eq, isNotNull } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { sets, type CardSet } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import { DEFAULT_CHUNK_SIZE } from '@/lib/study/chunks';

type SetChanges = Partial<Omit<CardSet, 'id' | 'createdAt' | 'updatedAt'>>;

export function findSet(database: Database, setId: string): CardSet | undefined {
  return database.select().from(sets).where(eq(sets.id, setId)).get();
}

export function findLastStudiedSet(database: Database): CardSet | undefined {
  return database
    .select()
    .from(sets)
    .where(isNotNull(sets.lastStudiedAt))
    .orderBy(desc(sets.lastStudiedAt))
    .limit(1)
    .get();
}

export function countSets(database: Database): number {
  return countRows(database, sets);
}

/** Creates an empty set in `folderId` and returns its identifier. */
export function createSet(
  { database, now, generateId }: Transaction,
  folderId: string,
  name: string,
): string {
  const id = generateId();
  database
    .insert(sets)
    .values({
      id,
      folderId,
      name: replaceNulCharacters(name),
      defaultFormat: 'auto',
      flockSize: DEFAULT_CHUNK_SIZE,
      createdAt: now,
      updatedAt: now,
    })
    .run();
  return id;
}

export function updateSet(
  { database, now }: Transaction,
  setId: string,
  changes: SetChanges,
): void {
  const name = changes.name && replaceNulCharacters(changes.name);
  database
    .update(sets)
    .set({ ...changes, name, updatedAt: now })
    .where(eq(sets.id, setId))
    .run();
}
