import { eq } from 'drizzle-orm';

import type { NoteFormat } from '@/lib/import/types';
import type { Destination } from '@/lib/import-draft/destination';

import { insertCards, type CardText } from './cards';
import type { Database, Transaction } from './database';
import { createFolder } from './folders';
import { cards } from './schema/library';
import { createSet, updateSet } from './sets';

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
  return createSet(transaction, folder.id ?? createFolder(transaction, folder.name), setName);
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
