import { getMsPerPage, type Pace } from '@/lib/timer/pacer';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';

export const MAX_BOOK_TITLE_LENGTH = 120;
export const MAX_BOOK_AUTHOR_LENGTH = 80;

export type BookPosition = { currentPage: number; pageCount: number | null };

export function isOnLastPage({ currentPage, pageCount }: BookPosition): boolean {
  return pageCount !== null && currentPage >= pageCount;
}

/**
 * Returns the reading time left at the book's pace, in whole minutes, or whole hours from 3 hours.
 * It is 0 without a page count.
 */
export function estimateRemainingSec(book: BookPosition & Pace): number {
  if (book.pageCount === null || isOnLastPage(book)) return 0;
  const remainingMs = (book.pageCount - book.currentPage) * getMsPerPage(book);
  const unitMs = remainingMs < 3 * HOUR_MS ? MINUTE_MS : HOUR_MS;
  return (Math.max(1, Math.round(remainingMs / unitMs)) * unitMs) / SECOND_MS;
}
