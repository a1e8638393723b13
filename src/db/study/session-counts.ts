import { and, between, desc, eq, sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { studySessions } from '@/db/schema/study';
import { prepareOnce } from '@/db/sql/prepare-once';
import { MINUTE_MS } from '@/lib/time/units';

const SESSION_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

type SessionRow = typeof studySessions.$inferSelect;
type SessionCounts = Pick<SessionRow, 'cardsSeen' | 'answerCount' | 'correct'>;

/** `setId` is `null` for a session over several sets. */
export type SessionScope = Pick<SessionRow, 'kind' | 'setId'>;

const getOpenSessionQuery = prepareOnce((database) =>
  database
    .select({ id: studySessions.id })
    .from(studySessions)
    .where(
      and(
        sql`${studySessions.setId} is ${sql.placeholder('setId')}`,
        between(studySessions.endedAt, sql.placeholder('minEndedAt'), sql.placeholder('now')),
        eq(studySessions.kind, sql.placeholder('kind')),
      ),
    )
    .orderBy(desc(studySessions.endedAt))
    .limit(1)
    .prepare(),
);

const getUpsertStatement = prepareOnce((database) =>
  database
    .insert(studySessions)
    .values({
      id: sql.placeholder('id'),
      kind: sql.placeholder('kind'),
      setId: sql.placeholder('setId'),
      startedAt: sql.placeholder('now'),
      endedAt: sql.placeholder('now'),
      cardsSeen: 0,
      answerCount: 0,
      correct: 0,
    })
    .onConflictDoUpdate({
      target: studySessions.id,
      set: { endedAt: sql`${sql.placeholder('now')}` },
    })
    .prepare(),
);

/**
 * Extends the latest session of `scope`, or starts one after `SESSION_IDLE_TIMEOUT_MS`, and returns
 * its identifier. A change of mode or a restart therefore continues the session.
 */
export function resolveSessionId(
  { database, now, generateId }: Transaction,
  { kind, setId }: SessionScope,
): string {
  const minEndedAt = now - SESSION_IDLE_TIMEOUT_MS;
  const openSession = getOpenSessionQuery(database).get({ kind, setId, minEndedAt, now });

  const id = openSession?.id ?? generateId();
  getUpsertStatement(database).run({ id, kind, setId, now });
  return id;
}

const getIncrementStatement = prepareOnce((database) =>
  database
    .update(studySessions)
    .set({
      cardsSeen: sql`${studySessions.cardsSeen} + ${sql.placeholder('cardsSeen')}`,
      answerCount: sql`${studySessions.answerCount} + ${sql.placeholder('answerCount')}`,
      correct: sql`${studySessions.correct} + ${sql.placeholder('correct')}`,
    })
    .where(eq(studySessions.id, sql.placeholder('sessionId')))
    .prepare(),
);

/** Adds to the counts of `sessionId`. A negative increment reverts an earlier one. */
export function incrementSessionCounts(
  { database }: Transaction,
  sessionId: string,
  { cardsSeen = 0, answerCount = 0, correct = 0 }: Partial<SessionCounts>,
): void {
  getIncrementStatement(database).run({ sessionId, cardsSeen, answerCount, correct });
}

export function deleteEmptySession({ database }: Transaction, sessionId: string): void {
  database
    .delete(studySessions)
    .where(and(eq(studySessions.id, sessionId), eq(studySessions.cardsSeen, 0)))
    .run();
}
