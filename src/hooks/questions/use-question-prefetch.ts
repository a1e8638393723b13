import { useEffect } from 'react';

/** Lets the screen draw first. */
const PREFETCH_DELAY_MS = 50;

/** Calls `prefetchQuestion` while the user reads: shortly after mount and each new `trigger`. */
export function useQuestionPrefetch(prefetchQuestion: () => void, trigger: unknown): void {
  useEffect(() => {
    const timeout = setTimeout(prefetchQuestion, PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [prefetchQuestion, trigger]);
}
