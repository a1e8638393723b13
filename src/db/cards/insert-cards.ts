import type { Database, Transaction } from '@/db/database';
import { findSet } from '@/db/library/sets';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { cards, type Card } from '@/db/schema/library';
import { insertRows } from '@/db/sql/insert-rows';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import type { CardVariant, NoteContent, NoteDraft } from '@/lib/cards/card-content';
import { listCardVariants } from '@/lib/cards/card-variants';
import { FREE_CARD_LIMIT } from '@/lib/limits';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';

import { countAllCards, getNextPosition } from './cards';

/** A new card before it has a set and a position. */
export type NewCardRow = Omit<typeof cards.$inferInsert, 'setId' | 'position'>;

/** @throws CardLimitError when `addedCount` more cards exceed `cardLimit` without Pro. */
export function assertCardLimit(
  { database, isPro }: Transaction,
  addedCount: number,
  cardLimit: number = FREE_CARD_LIMIT,
): void {
  if (isPro || addedCount <= 0) return;
  const cardTotal = countAllCards(database) + addedCount;
  if (cardTotal > cardLimit) throw new CardLimitError(cardTotal, cardLimit);
}

export function buildContentColumns(note: NoteDraft): NoteContent & Pick<Card, 'searchText'> {
  const topic = replaceNulCharacters(note.topic ?? '');
  const front = replaceNulCharacters(note.front);
  const back = replaceNulCharacters(note.back);
  return {
    topic,
    front,
    back,
    frontMedia: note.frontMedia ?? [],
    backMedia: note.backMedia ?? [],
    occlusionBoxes: note.occlusionBoxes ?? [],
    searchText: buildCardSearchText({ topic, front, back }),
  };
}

/** Returns one unstudied card per variant of `note`. */
export function buildCardRows(
  { now, generateId }: Pick<Transaction, 'now' | 'generateId'>,
  note: NoteDraft,
  hasReverse: boolean,
): (NewCardRow & CardVariant)[] {
  const variants = listCardVariants(note, hasReverse);
  const noteId = variants.length > 1 ? generateId() : null;
  const contentColumns = buildContentColumns(note);
  return variants.map(({ kind, variant }) => ({
    id: generateId(),
    kind,
    variant,
    noteId,
    sequenceNumber: note.sequenceNumber,
    stage: 'unstudied',
    createdAt: now,
    updatedAt: now,
    ...contentColumns,
  }));
}

export function appendCardRows(database: Database, setId: string, rows: NewCardRow[]): void {
  const firstPosition = getNextPosition(database, setId);
  const cardRows = rows.map((row, index) => ({ setId, position: firstPosition + index, ...row }));
  insertRows(database, cards, cardRows);
}

/**
 * Appends the cards of `notes` to `setId`.
 * @throws CardLimitError when the total would exceed `FREE_CARD_LIMIT` without Pro.
 */
export function insertCards(
  transaction: Transaction,
  setId: string,
  notes: readonly NoteDraft[],
): void {
  const { database } = transaction;
  const hasReverse = findSet(database, setId)?.hasReverseCards ?? false;
  const rows = notes.flatMap((note) => buildCardRows(transaction, note, hasReverse));
  assertCardLimit(transaction, rows.length);
  appendCardRows(database, setId, rows);
}
