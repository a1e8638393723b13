import { desc, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { books } from '@/db/schema/timers';
import { countRows } from '@/db/sql/count-rows';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import { isOnLastPage } from '@/lib/pacer/book';
import { FIRST_PAGE, type Pace } from '@/lib/timer/pacer';

export type Book = typeof books.$inferSelect;
export type BookDetails = Pick<
  Book,
  'title' | 'author' | 'pageCount' | 'currentPage' | 'coverFileName'
>;
export type BookStatus = 'reading' | 'finished';

function sanitizeDetails({ title, author, ...details }: BookDetails): BookDetails {
  return {
    ...details,
    title: replaceNulCharacters(title),
    author: author && replaceNulCharacters(author),
  };
}

export function findBook(database: Database, bookId: string | null | undefined): Book | undefined {
  return bookId ? database.select().from(books).where(eq(books.id, bookId)).get() : undefined;
}

/** Returns the `limit` books that were most recently opened or finished. */
export function listBooks(database: Database, status: BookStatus, limit: number): Book[] {
  return database
    .select()
    .from(books)
    .where(status === 'reading' ? isNull(books.finishedAt) : isNotNull(books.finishedAt))
    .orderBy(desc(books.finishedAt), desc(books.lastOpenedAt))
    .limit(limit)
    .all();
}

export function countBooks(database: Database): number {
  return countRows(database, books);
}

export function countFinishedBooks(database: Database): number {
  return countRows(database, books, isNotNull(books.finishedAt));
}

export function createBook(
  { database, now, generateId }: Transaction,
  details: BookDetails,
  { pagesPerCue, minutesPerCue }: Pace,
): string {
  const id = generateId();
  database
    .insert(books)
    .values({
      ...sanitizeDetails(details),
      id,
      pagesPerCue,
      minutesPerCue,
      createdAt: now,
      lastOpenedAt: now,
    })
    .run();
  return id;
}

export function updateBook(
  { database }: Transaction,
  bookId: string,
  changes: Partial<Book>,
): void {
  database.update(books).set(changes).where(eq(books.id, bookId)).run();
}

export function updateBookDetails(
  transaction: Transaction,
  bookId: string,
  details: BookDetails,
): void {
  updateBook(transaction, bookId, sanitizeDetails(details));
}

/** Keeps the current page, so that `reopenBook` can undo a mistake. */
export function finishBook(transaction: Transaction, bookId: string): void {
  updateBook(transaction, bookId, { finishedAt: transaction.now });
}

/** A book that was read to its last page starts again on the first. */
export function reopenBook(transaction: Transaction, book: Book): void {
  updateBook(transaction, book.id, {
    currentPage: isOnLastPage(book) ? FIRST_PAGE : book.currentPage,
    lastOpenedAt: transaction.now,
    finishedAt: null,
  });
}

/** The book's sessions remain, without a book. */
export function deleteBook({ database }: Transaction, bookId: string): void {
  database.delete(books).where(eq(books.id, bookId)).run();
}
