import { desc, eq } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { practiceExams } from '@/db/schema/practice-exams';

export type SavedScore = typeof practiceExams.$inferSelect;

/** Inserts `score`, or updates its `correctCount` after an override. */
export function saveExamScore({ database }: Transaction, score: SavedScore): void {
  database
    .insert(practiceExams)
    .values(score)
    .onConflictDoUpdate({ target: practiceExams.id, set: { correctCount: score.correctCount } })
    .run();
}

/** Returns the latest `limit` scores of `scopeId`, oldest first. */
export function listRecentScores(database: Database, scopeId: string, limit: number): SavedScore[] {
  return database
    .select()
    .from(practiceExams)
    .where(eq(practiceExams.scopeId, scopeId))
    .orderBy(desc(practiceExams.finishedAt))
    .limit(limit)
    .all()
    .reverse();
}
