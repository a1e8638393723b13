import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';

import { findCard } from '@/db/cards/cards';
import type { Database, Transaction } from '@/db/database';
import { findSet } from '@/db/library/sets';
import { cards, sets, type Card, type CardSet } from '@/db/schema/library';
import { selectionResumePoints } from '@/db/schema/study';
import { countRows } from '@/db/sql/count-rows';
import { createPlaceholders } from '@/db/sql/create-placeholders';
import { prepareOnce } from '@/db/sql/prepare-once';

import { matchSetCards } from './card-filters';

type ResumeMode = 'study' | 'adaptive' | 'memorization';
type CardPosition = Pick<Card, 'id' | 'position'>;

function findFirstCard(database: Database, condition: SQL | undefined): CardPosition | undefined {
  return database
    .select({ id: cards.id, position: cards.position })
    .from(cards)
    .where(condition)
    .orderBy(cards.position)
    .limit(1)
    .get();
}

const getSelectionDeleteStatement = prepareOnce((database) =>
  database.delete(selectionResumePoints).prepare(),
);

const getSetUpdateStatement = prepareOnce((database) =>
  database
    .update(sets)
    .set(createPlaceholders(sets, ['resumeMode', 'resumeCardId', 'lastStudiedAt']))
    .where(eq(sets.id, sql.placeholder('setId')))
    .prepare(),
);

/** Stores what Continue opens. With a `null` card it opens the first new card, if there is one. */
export function saveResumePoint(
  { database, now }: Transaction,
  setId: string,
  resumeMode: ResumeMode,
  resumeCardId: string | null,
): void {
  getSelectionDeleteStatement(database).run();
  getSetUpdateStatement(database).run({ setId, resumeMode, resumeCardId, lastStudiedAt: now });
}

/** Returns the stored card, or the first new card when that one is suspended or has left `set`. */
export function findResumeCard(database: Database, set: CardSet): CardPosition | undefined {
  const storedCard = set.resumeCardId === null ? undefined : findCard(database, set.resumeCardId);
  if (storedCard?.setId === set.id && !storedCard.isSuspended) return storedCard;
  return findFirstCard(database, matchSetCards(set.id, 'new'));
}

export function hasResumeCard(database: Database, setId?: string): boolean {
  const set = setId === undefined ? undefined : findSet(database, setId);
  return set !== undefined && findResumeCard(database, set) !== undefined;
}

/** Returns the index in `set` of its resume card, or else of its first card that is not suspended. */
export function getResumeCardIndex(database: Database, set: CardSet): number {
  const card =
    findResumeCard(database, set) ?? findFirstCard(database, matchSetCards(set.id, 'active'));
  if (!card) return 0;
  return countRows(
    database,
    cards,
    and(eq(cards.setId, set.id), lt(cards.position, card.position)),
  );
}

/**
 * Returns where to continue after `chunkCards`, as they were read before the session: the next new
 * card, wrapping around, or on a later pass the next card. Returns `null` at the end of a pass.
 */
export function findCardIdAfterChunk(database: Database, chunkCards: Card[]): string | null {
  const setId = chunkCards[0]?.setId;
  if (setId === undefined) return null;
  const isLater = gt(cards.position, Math.max(...chunkCards.map((card) => card.position)));
  const isNew = matchSetCards(setId, 'new');
  const newCard = findFirstCard(database, and(isNew, isLater)) ?? findFirstCard(database, isNew);
  if (newCard) return newCard.id;

  const isFirstPass = chunkCards.some((card) => card.masteryLevel === 'new');
  if (isFirstPass) return null;
  return findFirstCard(database, and(matchSetCards(setId, 'active'), isLater))?.id ?? null;
}
