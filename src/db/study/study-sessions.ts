import type { Transaction } from '@/db/database';
import { studySessions } from '@/db/schema/study';

export type StudySessionTotals = Omit<typeof studySessions.$inferSelect, 'endedAt'>;

/** Inserts or updates the row of a session in progress, so that no final write is required. */
export function saveStudySession({ database, now }: Transaction, totals: StudySessionTotals): void {
  const row = { ...totals, endedAt: Math.max(now, totals.startedAt) };
  database
    .insert(studySessions)
    .values(row)
    .onConflictDoUpdate({ target: studySessions.id, set: row })
    .run();
}
