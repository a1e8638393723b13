import { findBook } from '@/db/pacer/books';
import { useQuery } from '@/hooks/runtime/use-query';
import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { getSessionProgress, type PacerSession } from '@/lib/pacer/pacer-session';
import { MAX_PAGE } from '@/lib/timer/pacer';

type LiveProgress = ReturnType<typeof getSessionProgress> & { elapsedMs: number };

/** Follows the clock. `expectedPage` stops at the last page of the session's book. */
export function usePacerProgress(session: PacerSession): LiveProgress {
  const elapsedMs = useElapsedMs(session.stopwatch);
  const lastPage = useQuery(findBook, session.bookId)?.pageCount ?? MAX_PAGE;
  const progress = getSessionProgress(session, elapsedMs);
  return { ...progress, elapsedMs, expectedPage: Math.min(progress.expectedPage, lastPage) };
}
