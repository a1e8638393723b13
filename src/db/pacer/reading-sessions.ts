import { desc, eq } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { readingSessions } from '@/db/schema/timers';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { deleteRunningTimer } from '@/db/timers/running-timers';
import type { PacerSession } from '@/lib/timer/pacer';
import { buildReadingResult } from '@/lib/timer/reading-result';
import { splitSecondsByDay } from '@/lib/timer/split-by-day';

export type ReadingSession = typeof readingSessions.$inferSelect;

/** Records the paused `session`, adds its time to each day that it spans, and clears its timer. */
export function saveReadingSession(
  transaction: Transaction,
  session: PacerSession,
): ReadingSession {
  const { database, now, generateId } = transaction;
  const row = {
    id: generateId(),
    bookId: null,
    secondsByDay: null,
    ...buildReadingResult(session, now),
  };
  database.insert(readingSessions).values(row).run();
  for (const [dayKey, readingSec] of splitSecondsByDay(session.stopwatch.intervals)) {
    incrementDayCounts(transaction, dayKey, { readingSec });
  }
  deleteRunningTimer(transaction, 'pacer');
  return row;
}

export function updateActualPage(
  { database }: Transaction,
  sessionId: string,
  actualPage: number,
): void {
  database
    .update(readingSessions)
    .set({ actualPage })
    .where(eq(readingSessions.id, sessionId))
    .run();
}

/** Returns the page on which the latest session ended, or `null` before the first session. */
export function findLastPage(database: Database): number | null {
  const session = database
    .select()
    .from(readingSessions)
    .orderBy(desc(readingSessions.startedAt))
    .limit(1)
    .get();
  return session ? (session.actualPage ?? session.expectedPage) : null;
}
