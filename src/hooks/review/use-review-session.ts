import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import { createReviewSession, type ReviewSession } from '@/stores/review/review-session';

/** Runs one session for the lifetime of the caller, which must remount when `setId` changes. */
export function useReviewSession(setId: string | undefined): ReviewSession {
  const runtime = useRuntime();
  const [sessionStore] = useState(() => createReviewSession(runtime, setId));
  useEffect(
    () => runtime.revisionStore.subscribe(sessionStore.getState().refreshCard),
    [runtime, sessionStore],
  );
  return useStore(sessionStore);
}
