import { eq } from 'drizzle-orm';

import { findCard } from '@/db/cards/cards';
import {
  appendCardRows,
  assertCardLimit,
  buildCardRows,
  buildContentColumns,
} from '@/db/cards/insert-cards';
import type { Database, Transaction } from '@/db/database';
import { findSet } from '@/db/library/sets';
import { cards, type Card } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { matchIds } from '@/db/sql/match-ids';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import type { CardVariant, NoteDraft } from '@/lib/cards/card-content';
import { listCardVariants } from '@/lib/cards/card-variants';
import {
  includesVariant,
  planSiblingChanges,
  type SiblingChanges,
} from '@/lib/cards/sibling-changes';

function planUpdate(
  database: Database,
  card: Card,
  note: NoteDraft,
): SiblingChanges & { siblingIds: string[] } {
  const siblings = card.noteId
    ? database.select().from(cards).where(eq(cards.noteId, card.noteId)).all()
    : [card];
  const hasReverseCards = findSet(database, card.setId)?.hasReverseCards ?? false;
  const siblingIds = siblings.map(({ id }) => id);
  return { ...planSiblingChanges(card, siblings, note, hasReverseCards), siblingIds };
}

/** Returns by how many cards the library grows when `card` becomes `note`. */
export function countAddedCards(database: Database, card: Card, note: NoteDraft): number {
  const { addedVariants, removedIds } = planUpdate(database, card, note);
  return addedVariants.length - removedIds.length;
}

/**
 * Gives `note` to the trashed siblings of `deletedVariants`, and to a trashed reverse card while
 * `note` can have one. Every other trashed sibling is no variant of `note`, so it keeps its old
 * content and leaves the note: a restore brings it back whole.
 */
function updateTrashedSiblings(
  database: Database,
  noteId: string,
  note: NoteDraft,
  deletedVariants: CardVariant[],
): void {
  const rows = database.select().from(trashedCards).where(eq(trashedCards.noteId, noteId)).all();
  const reverseVariants = listCardVariants(note, true).filter(({ kind }) => kind === 'reverse');
  const linkedVariants = [...deletedVariants, ...reverseVariants];
  for (const row of rows) {
    database
      .update(trashedCards)
      .set(includesVariant(linkedVariants, row) ? buildContentColumns(note) : { noteId: null })
      .where(eq(trashedCards.id, row.id))
      .run();
  }
}

/**
 * Gives the content `note` to `cardId` and its siblings in every set. Each keeps its position and
 * schedule. New variants are appended to the set of `cardId`, and removed ones go to the trash.
 * @throws CardLimitError when the total would grow past `FREE_CARD_LIMIT` without Pro.
 */
export function updateNote(
  transaction: Transaction,
  cardId: string,
  note: NoteDraft,
): { trashedCount: number } {
  const { database, now, generateId } = transaction;
  const card = findCard(database, cardId);
  if (!card) throw new RangeError(`cardId must identify a card, received "${cardId}"`);

  const { siblingIds, convertedCard, addedVariants, removedIds, deletedVariants } = planUpdate(
    database,
    card,
    note,
  );
  assertCardLimit(transaction, addedVariants.length - removedIds.length);
  if (removedIds.length > 0) moveCardsToTrash(transaction, removedIds);
  if (card.noteId) updateTrashedSiblings(database, card.noteId, note, deletedVariants);

  const noteId = card.noteId ?? (addedVariants.length > 0 ? generateId() : null);
  database
    .update(cards)
    .set({ ...buildContentColumns(note), noteId, updatedAt: now })
    .where(matchIds(cards.id, siblingIds))
    .run();
  if (convertedCard) {
    const { id, kind, variant } = convertedCard;
    database.update(cards).set({ kind, variant }).where(eq(cards.id, id)).run();
  }

  const addedRows = buildCardRows(transaction, note, true)
    .filter((row) => includesVariant(addedVariants, row))
    .map((row) => ({ ...row, noteId, sequenceNumber: card.sequenceNumber }));
  if (addedRows.length > 0) appendCardRows(database, card.setId, addedRows);
  return { trashedCount: removedIds.length };
}
