import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { findOrCreateFolder } from '@/db/library/find-or-create-folder';
import { createSet, findSet } from '@/db/library/sets';
import { cards, sets } from '@/db/schema/library';
import { matchIds } from '@/db/sql/match-ids';
import type { DeckPlan } from '@/lib/import/anki/plan-decks';

/** Returns the set of each library card that has one of `importKeys`. The trash does not count. */
export function listImportedCards(
  database: Database,
  importKeys: readonly string[],
): { importKey: string | null; setId: string }[] {
  return database
    .select({ importKey: cards.importKey, setId: cards.setId })
    .from(cards)
    .where(matchIds(cards.importKey, importKeys))
    .all();
}

/** Returns the set of the deck's earlier cards, else the set of its name, which it may create. */
export function findOrCreateDeckSet(
  transaction: Transaction,
  { existingSetId, folderName, setName }: DeckPlan,
): string {
  const { database } = transaction;
  if (existingSetId !== null && findSet(database, existingSetId)) return existingSetId;

  const folderId = findOrCreateFolder(transaction, { id: null, name: folderName });
  const namedSet = database
    .select({ id: sets.id })
    .from(sets)
    .where(and(eq(sets.folderId, folderId), eq(sets.name, setName)))
    .get();
  return namedSet?.id ?? createSet(transaction, folderId, setName);
}
