import { and, count, desc, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { books, readingSessions } from '@/db/schema/timers';
import { countRows } from '@/db/sql/count-rows';
import { MAX_PAGE } from '@/lib/timer/pacer';

import type { ReadingSession } from './reading-sessions';

export type ReadingHistoryEntry = ReadingSession & {
  bookTitle: string | null;
  pageCount: number | null;
};

/** Returns the latest `limit` sessions that started before `endTime`, of one book or of all. */
export function listReadingSessions(
  database: Database,
  endTime: number,
  limit: number,
  bookId?: string,
): ReadingHistoryEntry[] {
  return database
    .select({
      ...getTableColumns(readingSessions),
      bookTitle: books.title,
      pageCount: books.pageCount,
    })
    .from(readingSessions)
    .leftJoin(books, eq(books.id, readingSessions.bookId))
    .where(
      and(
        lt(readingSessions.startedAt, endTime),
        bookId ? eq(readingSessions.bookId, bookId) : undefined,
      ),
    )
    .orderBy(desc(readingSessions.startedAt))
    .limit(limit)
    .all();
}

export function countReadingSessions(database: Database): number {
  return countRows(database, readingSessions);
}

export function getBookTotals(
  database: Database,
  bookId: string,
): { sessionCount: number; durationSec: number } {
  const totals = database
    .select({
      sessionCount: count(),
      durationSec: sql<number>`total(${readingSessions.durationSec})`,
    })
    .from(readingSessions)
    .where(eq(readingSessions.bookId, bookId))
    .get();
  return totals ?? { sessionCount: 0, durationSec: 0 };
}

/** Sums the sessions that started at or after `startTime`. Each ends on the page of `getEndPage`. */
export function sumPagesRead(database: Database, startTime: number): number {
  const { actualPage, expectedPage, startPage } = readingSessions;
  const endPage = sql`min(coalesce(${actualPage}, ${expectedPage}), coalesce(${books.pageCount}, ${MAX_PAGE}))`;
  const row = database
    .select({ pageCount: sql<number>`total(max(0, ${endPage} - ${startPage}))` })
    .from(readingSessions)
    .leftJoin(books, eq(books.id, readingSessions.bookId))
    .where(gte(readingSessions.startedAt, startTime))
    .get();
  return row?.pageCount ?? 0;
}
