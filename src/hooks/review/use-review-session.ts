import { useEffect, useState } from 'react';

import { deferRender } from '@/hooks/runtime/defer-render';
import { useConcurrentStore } from '@/hooks/runtime/use-concurrent-store';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { createReviewSession, type ReviewSession } from '@/stores/review/review-session';

/** Runs one session for the lifetime of the caller, which must remount when `setId` changes. */
export function useReviewSession(setId: string | undefined): ReviewSession {
  const runtime = useRuntime();
  const [sessionStore] = useState(() => createReviewSession(runtime, setId));
  const state = useConcurrentStore(sessionStore);
  useEffect(
    () => runtime.revisionStore.subscribe(sessionStore.getState().refreshCard),
    [runtime, sessionStore],
  );
  return {
    ...state,
    revealCard: deferRender(state.revealCard),
    gradeCard: deferRender(state.gradeCard),
    undoGrade: deferRender(state.undoGrade),
  };
}
