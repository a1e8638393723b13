import { and, between } from 'drizzle-orm';

import { findCard, listCardIds } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { cards, type CardSet } from '@/db/schema/library';
import { matchSetCards } from '@/db/study/card-filters';
import { readStudyChunk } from '@/db/study/study-chunks';

import { PLAN_PAGE_SIZE } from './plan-page';

/** The cards from `cardId` to `lastCardId`, one card, or a chunk: by default the resume chunk. */
export type PassageScope = { cardId?: string; lastCardId?: string; chunkIndex?: string };

/** Returns the cards of `scope` in position order, or `undefined` if one end has left `set`. */
export function findPassageCardIds(
  database: Database,
  set: CardSet,
  { cardId, lastCardId = cardId, chunkIndex }: PassageScope,
): string[] | undefined {
  if (cardId === undefined) {
    const chunk = readStudyChunk(database, set, Number(chunkIndex));
    return chunk.cards
      .sort((first, second) => first.position - second.position)
      .map(({ id }) => id);
  }
  const firstCard = findCard(database, String(cardId));
  const lastCard = findCard(database, String(lastCardId));
  if (firstCard?.setId !== set.id || lastCard?.setId !== set.id) return undefined;
  const isInRange = between(cards.position, firstCard.position, lastCard.position);
  return listCardIds(database, and(matchSetCards(set.id, 'active'), isInRange), PLAN_PAGE_SIZE);
}
