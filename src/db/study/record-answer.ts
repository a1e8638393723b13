import { eq, sql } from 'drizzle-orm';

import { findCard } from '@/db/cards/cards';
import type { Transaction } from '@/db/database';
import { cards, sets, type Card } from '@/db/schema/library';
import { answerLogs } from '@/db/schema/study';
import { createPlaceholders } from '@/db/sql/create-placeholders';
import { prepareOnce } from '@/db/sql/prepare-once';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { clampNumber } from '@/lib/number/clamp-number';
import type { Grade } from '@/lib/srs/types';
import {
  applyAnswerResult,
  type AnswerMode,
  type AnswerResult,
  type Mastery,
} from '@/lib/study/mastery';
import { getDayKey } from '@/lib/time/day-key';
import { MINUTE_MS } from '@/lib/time/units';

import {
  deleteEmptySession,
  incrementSessionCounts,
  resolveSessionId,
  type SessionScope,
} from './session-counts';

/** A longer duration means that the user was away. */
export const MAX_ANSWER_DURATION_MS = 5 * MINUTE_MS;

export type Answer = { mode: AnswerMode; result: AnswerResult; durationMs: number; grade?: Grade };

/** What `recordCardStudied` changed. `dayKey` is fixed, so a time zone change cannot move it. */
type StudyRecord = {
  previousCard: Card;
  sessionId: string;
  dayKey: string;
  cardsSeen: number;
  cardsStudied: number;
};

/** What `recordAnswer` changed, which `revertAnswer` requires. */
export type AnswerRecord = StudyRecord & {
  logId: number;
  correct: number;
  knownCountChange: number;
};

const getCardUpdateStatement = prepareOnce((database) =>
  database
    .update(cards)
    .set(
      createPlaceholders(cards, [
        'stage',
        'studiedAt',
        'masteryLevel',
        'lastSessionId',
        'lastStudiedDate',
      ]),
    )
    .where(eq(cards.id, sql.placeholder('cardId')))
    .prepare(),
);

const getSetUpdateStatement = prepareOnce((database) =>
  database
    .update(sets)
    .set(createPlaceholders(sets, ['lastStudiedAt']))
    .where(eq(sets.id, sql.placeholder('setId')))
    .prepare(),
);

const getMasteryUpdateStatement = prepareOnce((database) =>
  database
    .update(cards)
    .set(createPlaceholders(cards, ['masteryLevel', 'missBitmask', 'isWeak']))
    .where(eq(cards.id, sql.placeholder('cardId')))
    .prepare(),
);

const getLogInsertStatement = prepareOnce((database) =>
  database
    .insert(answerLogs)
    .values(
      createPlaceholders(answerLogs, [
        'cardId',
        'answeredAt',
        'mode',
        'result',
        'grade',
        'durationMs',
      ]),
    )
    .returning({ logId: answerLogs.id })
    .prepare(),
);

/**
 * Counts `cardId` as studied, once per session and day: its answer was revealed or passed.
 * Returns `null` when the card has been deleted.
 */
export function recordCardStudied(
  transaction: Transaction,
  scope: SessionScope,
  cardId: string,
): StudyRecord | null {
  const { database, now } = transaction;
  const card = findCard(database, cardId);
  if (!card) return null;

  const sessionId = resolveSessionId(transaction, scope);
  const dayKey = getDayKey(now);
  const isNewInSession = card.lastSessionId !== sessionId;
  const cardsSeen = Number(isNewInSession);
  const cardsStudied = Number(isNewInSession || card.lastStudiedDate !== dayKey);

  getCardUpdateStatement(database).run({
    cardId,
    stage: card.stage === 'unstudied' ? 'studied' : card.stage,
    studiedAt: card.studiedAt ?? now,
    masteryLevel: card.masteryLevel === 'new' ? 'learning' : card.masteryLevel,
    lastSessionId: sessionId,
    lastStudiedDate: dayKey,
  });
  if (scope.kind === 'study') {
    getSetUpdateStatement(database).run({ setId: card.setId, lastStudiedAt: now });
  }
  incrementSessionCounts(transaction, sessionId, { cardsSeen });
  incrementDayCounts(transaction, dayKey, { cardsStudied });
  return { previousCard: card, sessionId, dayKey, cardsSeen, cardsStudied };
}

/**
 * Records an answer of any mode in the log, the card's mastery, the session and the day's counts.
 * Returns `null` when the card has been deleted.
 */
export function recordAnswer(
  transaction: Transaction,
  scope: SessionScope,
  cardId: string,
  answer: Answer,
): AnswerRecord | null {
  const { database, now } = transaction;
  const studyRecord = recordCardStudied(transaction, scope, cardId);
  if (!studyRecord) return null;

  const { previousCard, sessionId, dayKey } = studyRecord;
  const mastery = applyAnswerResult(previousCard.missBitmask, answer.result);
  // A correct choice does not prove recall, but it is no evidence against it either.
  if (answer.result === 'recognized' && previousCard.masteryLevel === 'known') {
    mastery.masteryLevel = 'known';
  }
  const knownCountChange = countKnown(mastery) - countKnown(previousCard);
  const correct = Number(answer.result !== 'missed');
  const durationMs = clampNumber(Math.round(answer.durationMs), 0, MAX_ANSWER_DURATION_MS);

  getMasteryUpdateStatement(database).run({ ...mastery, cardId });
  incrementSessionCounts(transaction, sessionId, { answerCount: 1, correct });
  incrementDayCounts(transaction, dayKey, { knownCountChange });
  const log = { ...answer, cardId, answeredAt: now, grade: answer.grade ?? null, durationMs };
  const { logId } = getLogInsertStatement(database).get(log);
  return { ...studyRecord, logId, correct, knownCountChange };
}

/** Reverts the latest answer to a card. Returns `false`, changing nothing, for a deleted card. */
export function revertAnswer(transaction: Transaction, record: AnswerRecord): boolean {
  const { database } = transaction;
  const { id, masteryLevel, missBitmask, isWeak, lastSessionId, lastStudiedDate } =
    record.previousCard;
  if (!findCard(database, id)) return false;

  // The answer has been seen, so the card stays studied.
  const studiedLevel = masteryLevel === 'new' ? 'learning' : masteryLevel;
  database
    .update(cards)
    .set({ masteryLevel: studiedLevel, missBitmask, isWeak, lastSessionId, lastStudiedDate })
    .where(eq(cards.id, id))
    .run();
  database.delete(answerLogs).where(eq(answerLogs.id, record.logId)).run();
  incrementSessionCounts(transaction, record.sessionId, {
    cardsSeen: -record.cardsSeen,
    answerCount: -1,
    correct: -record.correct,
  });
  deleteEmptySession(transaction, record.sessionId);
  incrementDayCounts(transaction, record.dayKey, {
    cardsStudied: -record.cardsStudied,
    knownCountChange: -record.knownCountChange,
  });
  return true;
}

function countKnown({ masteryLevel }: Mastery): number {
  return masteryLevel === 'known' ? 1 : 0;
}
