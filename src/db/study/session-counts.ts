import { and, between, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { studySessions } from '@/db/schema/study';
import { MINUTE_MS } from '@/lib/time/units';

const SESSION_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

type SessionRow = typeof studySessions.$inferSelect;
type SessionCounts = Pick<SessionRow, 'cardsSeen' | 'answerCount' | 'correct'>;

/** `setId` is `null` for a session over several sets. */
export type SessionScope = Pick<SessionRow, 'kind' | 'setId'>;

/**
 * Extends the latest session of `scope`, or starts one after `SESSION_IDLE_TIMEOUT_MS`, and returns
 * its identifier. A change of mode or a restart therefore continues the session.
 */
export function resolveSessionId(
  { database, now, generateId }: Transaction,
  { kind, setId }: SessionScope,
): string {
  const openSession = database
    .select({ id: studySessions.id })
    .from(studySessions)
    .where(
      and(
        setId === null ? isNull(studySessions.setId) : eq(studySessions.setId, setId),
        between(studySessions.endedAt, now - SESSION_IDLE_TIMEOUT_MS, now),
        eq(studySessions.kind, kind),
      ),
    )
    .orderBy(desc(studySessions.endedAt))
    .limit(1)
    .get();

  const id = openSession?.id ?? generateId();
  database
    .insert(studySessions)
    .values({
      id,
      kind,
      setId,
      startedAt: now,
      endedAt: now,
      cardsSeen: 0,
      answerCount: 0,
      correct: 0,
    })
    .onConflictDoUpdate({ target: studySessions.id, set: { endedAt: now } })
    .run();
  return id;
}

/** Adds to the counts of `sessionId`. A negative increment reverts an earlier one. */
export function incrementSessionCounts(
  { database }: Transaction,
  sessionId: string,
  { cardsSeen = 0, answerCount = 0, correct = 0 }: Partial<SessionCounts>,
): void {
  database
    .update(studySessions)
    .set({
      cardsSeen: sql`${studySessions.cardsSeen} + ${cardsSeen}`,
      answerCount: sql`${studySessions.answerCount} + ${answerCount}`,
      correct: sql`${studySessions.correct} + ${correct}`,
    })
    .where(eq(studySessions.id, sessionId))
    .run();
}

export function deleteEmptySession({ database }: Transaction, sessionId: string): void {
  database
    .delete(studySessions)
    .where(and(eq(studySessions.id, sessionId), eq(studySessions.cardsSeen, 0)))
    .run();
}
