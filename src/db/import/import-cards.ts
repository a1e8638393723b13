import { eq } from 'drizzle-orm';

import { type CardText } from '@/db/cards/cards';
import { insertCards } from '@/db/cards/insert-cards';
import type { Database, Transaction } from '@/db/database';
import { findOrCreateFolder } from '@/db/import/find-or-create-folder';
import { createSet, updateSet } from '@/db/library/sets';
import { cards } from '@/db/schema/library';
import type { Destination } from '@/lib/import/draft/destination';
import type { NoteFormat } from '@/lib/import/types';

/** Returns no cards when `setId` is `null`, which stands for a new set. */
export function listExistingCardTexts(database: Database, setId: string | null): CardText[] {
  if (setId === null) return [];
  return database
    .select({ front: cards.front, back: cards.back })
    .from(cards)
    .where(eq(cards.setId, setId))
    .all();
}

function resolveSetId(transaction: Transaction, destination: Destination): string {
  if (destination.kind === 'existingSet') return destination.setId;
  const { folder, setName } = destination;
  return createSet(transaction, findOrCreateFolder(transaction, folder), setName);
}

/** Appends `cardTexts` to `destination`, creating it if it is new, and returns its `setId`. */
export function importCards(
  transaction: Transaction,
  destination: Destination,
  cardTexts: CardText[],
  format: NoteFormat,
): string {
  const setId = resolveSetId(transaction, destination);
  insertCards(transaction, setId, cardTexts);
  updateSet(transaction, setId, { defaultFormat: format });
  return setId;
}
