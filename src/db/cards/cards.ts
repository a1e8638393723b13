import { eq, max, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { cards, type Card } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { prepareInsert } from '@/db/sql/prepare-insert';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import { FREE_CARD_LIMIT } from '@/lib/limits';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';

export type CardText = Pick<Card, 'front' | 'back'>;

export type CardPreview = Pick<Card, 'id' | 'front' | 'back'>;

/** More characters than two lines of a list row hold on a tablet. */
const PREVIEW_LENGTH = 300;

export function countAllCards(database: Database): number {
  return countRows(database, cards);
}

export function countSetCards(database: Database, setId: string): number {
  return countRows(database, cards, eq(cards.setId, setId));
}

export function findCard(database: Database, cardId: string): Card | undefined {
  return database.select().from(cards).where(eq(cards.id, cardId)).get();
}

/** Returns up to `limit` cards of `setId` in position order, after skipping `offset` cards. */
export function listCards(
  database: Database,
  setId: string,
  limit: number,
  offset: number = 0,
): Card[] {
  return database
    .select()
    .from(cards)
    .where(eq(cards.setId, setId))
    .orderBy(cards.position)
    .limit(limit)
    .offset(offset)
    .all();
}

/** Returns the first `limit` cards of `setId`, with each side cut to `PREVIEW_LENGTH`. */
export function listCardPreviews(database: Database, setId: string, limit: number): CardPreview[] {
  return database
    .select({
      id: cards.id,
      front: sql<string>`substr(${cards.front}, 1, ${PREVIEW_LENGTH})`,
      back: sql<string>`substr(${cards.back}, 1, ${PREVIEW_LENGTH})`,
    })
    .from(cards)
    .where(eq(cards.setId, setId))
    .orderBy(cards.position)
    .limit(limit)
    .all();
}

export function listCardPositions(
  database: Database,
  setId: string,
): Pick<Card, 'id' | 'position'>[] {
  return database
    .select({ id: cards.id, position: cards.position })
    .from(cards)
    .where(eq(cards.setId, setId))
    .orderBy(cards.position)
    .all();
}

export function getNextPosition(database: Database, setId: string): number {
  const lastRow = database
    .select({ position: max(cards.position) })
    .from(cards)
    .where(eq(cards.setId, setId))
    .get();
  return (lastRow?.position ?? -1) + 1;
}

function buildTextColumns(cardText: CardText): Pick<Card, 'front' | 'back' | 'searchText'> {
  const front = replaceNulCharacters(cardText.front);
  const back = replaceNulCharacters(cardText.back);
  return { front, back, searchText: buildCardSearchText({ front, back }) };
}

/**
 * Appends `cardTexts` to `setId`.
 * @throws CardLimitError when the total would exceed `FREE_CARD_LIMIT` without Pro.
 */
export function insertCards(
  transaction: Transaction,
  setId: string,
  cardTexts: readonly CardText[],
): void {
  const { database, now, isPro, generateId } = transaction;
  if (!isPro) {
    const cardTotal = countAllCards(database) + cardTexts.length;
    if (cardTotal > FREE_CARD_LIMIT) throw new CardLimitError(cardTotal, FREE_CARD_LIMIT);
  }

  const firstPosition = getNextPosition(database, setId);
  const insertCard = prepareInsert(database, cards);
  cardTexts.forEach((cardText, index) => {
    insertCard({
      id: generateId(),
      setId,
      position: firstPosition + index,
      stage: 'unstudied',
      studiedAt: null,
      createdAt: now,
      updatedAt: now,
      ...buildTextColumns(cardText),
    });
  });
}

/** Replaces the text of `cardId`. Its position and review state stay unchanged. */
export function updateCardText(
  { database, now }: Transaction,
  cardId: string,
  cardText: CardText,
): void {
  database
    .update(cards)
    .set({ ...buildTextColumns(cardText), updatedAt: now })
    .where(eq(cards.id, cardId))
    .run();
}
