import { desc, eq, isNull } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { readingSessions } from '@/db/schema/timers';
import { extendSessionDays, resizeSessionDays } from '@/db/timers/session-days';
import { isOnLastPage } from '@/lib/pacer/book';
import { getSessionProgress, type PacerSession } from '@/lib/pacer/pacer-session';
import { getEndPage } from '@/lib/pacer/reading-result';
import { sumSeconds } from '@/lib/timer/seconds-by-day';
import { getElapsedMs } from '@/lib/timer/stopwatch';

import { findBook, updateBook } from './books';

export type ReadingSession = typeof readingSessions.$inferSelect;

export function findReadingSession(
  database: Database,
  sessionId: string,
): ReadingSession | undefined {
  return database.select().from(readingSessions).where(eq(readingSessions.id, sessionId)).get();
}

function findLatestSession(database: Database, bookId: string | null): ReadingSession | undefined {
  return database
    .select()
    .from(readingSessions)
    .where(bookId === null ? isNull(readingSessions.bookId) : eq(readingSessions.bookId, bookId))
    .orderBy(desc(readingSessions.startedAt))
    .limit(1)
    .get();
}

/** Returns the page on which the latest session without a book ended, or `null` if there is none. */
export function findLastPage(database: Database): number | null {
  const session = findLatestSession(database, null);
  return session ? getEndPage(session) : null;
}

/**
 * Inserts or updates the row of the paused `session`, counts its new time, and gives its book the
 * page and the pace. The book may have been deleted since the start.
 */
export function saveReadingSession(
  transaction: Transaction,
  session: PacerSession,
): ReadingSession {
  const { database, now } = transaction;
  const { id, startPage, pagesPerCue, minutesPerCue, stopwatch } = session;
  const { cueCount, expectedPage } = getSessionProgress(session, getElapsedMs(stopwatch, now));
  const book = findBook(database, session.bookId);
  const secondsByDay = extendSessionDays(transaction, 'pacer', {
    id,
    intervals: stopwatch.intervals,
  });
  const row = {
    id,
    bookId: book?.id ?? null,
    pagesPerCue,
    minutesPerCue,
    startedAt: stopwatch.startedAt,
    durationSec: sumSeconds(secondsByDay),
    cues: cueCount,
    startPage,
    expectedPage,
    actualPage: null,
    secondsByDay,
  };
  database
    .insert(readingSessions)
    .values(row)
    .onConflictDoUpdate({ target: readingSessions.id, set: row })
    .run();
  if (book) {
    const currentPage = getEndPage(row, book.pageCount);
    updateBook(transaction, book.id, {
      currentPage,
      pagesPerCue,
      minutesPerCue,
      lastOpenedAt: now,
    });
  }
  return row;
}

/** Moves the book of `session` to `page`, unless a later session or an edit has moved it since. */
function correctBookPage(transaction: Transaction, session: ReadingSession, page: number): void {
  const { database, now } = transaction;
  const book = findBook(database, session.bookId);
  if (!book || book.currentPage !== getEndPage(session, book.pageCount)) return;
  if (findLatestSession(database, book.id)?.id !== session.id) return;

  const currentPage = Math.min(page, book.pageCount ?? page);
  let { finishedAt } = book;
  if (currentPage === book.pageCount) finishedAt ??= now;
  else if (isOnLastPage(book)) finishedAt = null;
  updateBook(transaction, book.id, { currentPage, finishedAt });
}

/** An `actualPage` that is the last page of the session's book finishes that book. */
export function correctReadingSession(
  transaction: Transaction,
  session: ReadingSession,
  { durationSec, actualPage }: Pick<ReadingSession, 'durationSec' | 'actualPage'>,
): void {
  const secondsByDay = resizeSessionDays(transaction, 'pacer', { ...session, durationSec });
  transaction.database
    .update(readingSessions)
    .set({ durationSec, actualPage, secondsByDay })
    .where(eq(readingSessions.id, session.id))
    .run();
  if (actualPage !== null) correctBookPage(transaction, session, actualPage);
}

export function deleteReadingSession(transaction: Transaction, session: ReadingSession): void {
  resizeSessionDays(transaction, 'pacer', { ...session, durationSec: 0 });
  correctBookPage(transaction, session, session.startPage);
  transaction.database.delete(readingSessions).where(eq(readingSessions.id, session.id)).run();
}
