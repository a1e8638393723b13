import type { Transaction } from '@/db/database';
import type { Card } from '@/db/schema/library';
import {
  recordAnswer,
  recordCardStudied,
  revertAnswer,
  type AnswerRecord,
} from '@/db/study/record-answer';
import { saveResumePoint } from '@/db/study/resume-point';
import type { AdaptiveSession } from '@/lib/adaptive/adaptive-session';
import type { AnswerResult } from '@/lib/study/mastery';

import { findNextUnknownCardId } from './adaptive-progress';

type AskedCard = Pick<Card, 'id' | 'setId'>;

type AdaptiveAnswer = {
  card: AskedCard;
  result: AnswerResult;
  durationMs: number;
  nextSession: AdaptiveSession<Card>;
  /** The earlier answer to the same question, which this one replaces in the log. */
  replacedRecord: AnswerRecord | null;
};

/** Records an answer, and makes the card that is shown next the resume point. */
export function saveAdaptiveAnswer(
  transaction: Transaction,
  { card: { id, setId }, result, durationMs, nextSession, replacedRecord }: AdaptiveAnswer,
): AnswerRecord | null {
  if (replacedRecord) revertAnswer(transaction, replacedRecord);
  const answer = { mode: 'adaptive', result, durationMs } as const;
  const record = recordAnswer(transaction, { kind: 'study', setId }, id, answer);
  // A repeat round is not resumed, because a new session skips its known cards.
  const nextEntry = nextSession.isRepeatRound ? undefined : nextSession.queue[0];
  const resumeCardId =
    nextEntry?.card.id ?? findNextUnknownCardId(transaction.database, setId, nextSession.cards);
  saveResumePoint(transaction, setId, 'adaptive', resumeCardId);
  return record;
}

export function saveAdaptiveReveal(transaction: Transaction, { id, setId }: AskedCard): void {
  recordCardStudied(transaction, { kind: 'study', setId }, id);
  saveResumePoint(transaction, setId, 'adaptive', id);
}
