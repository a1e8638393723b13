import { and, gt, max, type SQL } from 'drizzle-orm';

import { listCardIds } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { cards, type Card } from '@/db/schema/library';
import { answerLogs } from '@/db/schema/study';
import { matchIds } from '@/db/sql/match-ids';
import { matchSetCards } from '@/db/study/card-filters';

const UNKNOWN_LEVELS = ['new', 'learning'] as const;

/** Returns those of `cardIds` whose last answer, in any mode, was a correct generated choice. */
export function findRecognizedCardIds(database: Database, cardIds: string[]): Set<string> {
  // SQLite takes `result` from the row that has the maximum.
  const lastAnswers = database
    .select({ cardId: answerLogs.cardId, result: answerLogs.result, logId: max(answerLogs.id) })
    .from(answerLogs)
    .where(matchIds(answerLogs.cardId, cardIds))
    .groupBy(answerLogs.cardId)
    .all();
  return new Set(
    lastAnswers.filter(({ result }) => result === 'recognized').map(({ cardId }) => cardId),
  );
}

function findFirstUnknownCardId(
  database: Database,
  setId: string,
  condition?: SQL,
): string | undefined {
  // One query per level reads a single entry of `cards_by_mastery`.
  const cardIds = UNKNOWN_LEVELS.flatMap((level) =>
    listCardIds(database, and(matchSetCards(setId, level), condition), 1),
  );
  return listCardIds(database, matchIds(cards.id, cardIds), 1)[0];
}

/** Returns the first card of `setId` after `chunkCards` that is not known, wrapping around. */
export function findNextUnknownCardId(
  database: Database,
  setId: string,
  chunkCards: Card[],
): string | null {
  const lastPosition = Math.max(-1, ...chunkCards.map(({ position }) => position));
  return (
    findFirstUnknownCardId(database, setId, gt(cards.position, lastPosition)) ??
    findFirstUnknownCardId(database, setId) ??
    null
  );
}
