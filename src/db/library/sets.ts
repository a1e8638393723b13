import { eq, max, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { sets, type CardSet } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { prepareOnce } from '@/db/sql/prepare-once';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import { reorderIds, type ReorderDirection } from '@/lib/library/reorder-ids';
import { DEFAULT_CHUNK_SIZE } from '@/lib/study/chunks';

type SetChanges = Partial<Omit<CardSet, 'id' | 'createdAt' | 'updatedAt'>>;

const getSetQuery = prepareOnce((database) =>
  database
    .select()
    .from(sets)
    .where(eq(sets.id, sql.placeholder('setId')))
    .prepare(),
);

export function findSet(database: Database, setId: string): CardSet | undefined {
  return getSetQuery(database).get({ setId });
}

export function countSets(database: Database): number {
  return countRows(database, sets);
}

function getNextSortIndex(database: Database, folderId: string): number {
  const lastRow = database
    .select({ sortIndex: max(sets.sortIndex) })
    .from(sets)
    .where(eq(sets.folderId, folderId))
    .get();
  return (lastRow?.sortIndex ?? -1) + 1;
}

/** Appends an empty set to `folderId` and returns its identifier. */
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
      sortIndex: getNextSortIndex(database, folderId),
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

/** Appends `setId` to the sets of `folderId`. */
export function moveSet(transaction: Transaction, setId: string, folderId: string): void {
  const sortIndex = getNextSortIndex(transaction.database, folderId);
  updateSet(transaction, setId, { folderId, sortIndex });
}

export function reorderSet(
  { database }: Transaction,
  setId: string,
  direction: ReorderDirection,
): void {
  const set = findSet(database, setId);
  if (!set) return;
  const setIds = database
    .select({ id: sets.id })
    .from(sets)
    .where(eq(sets.folderId, set.folderId))
    .orderBy(sets.sortIndex, sets.createdAt)
    .all()
    .map(({ id }) => id);
  reorderIds(setIds, new Set([setId]), direction).forEach((id, sortIndex) => {
    database.update(sets).set({ sortIndex }).where(eq(sets.id, id)).run();
  });
}

export function listSwappedSetIds(database: Database): string[] {
  return database
    .select({ id: sets.id })
    .from(sets)
    .where(eq(sets.shouldSwapSides, true))
    .all()
    .map(({ id }) => id);
}
