import { useEffect, useState } from 'react';

import type { Database } from '@/db/database';
import type { StudyBatch } from '@/db/study/study-batches';
import { deferRender } from '@/hooks/runtime/defer-render';
import { useConcurrentStore } from '@/hooks/runtime/use-concurrent-store';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { createStudyStore, type StudyState } from '@/stores/study/study-store';

import { useRefreshOnReturn } from './use-refresh-on-return';

/** Runs one store for the lifetime of the caller. Edits show when its screen regains focus. */
export function useStudySession(
  readFirstBatch: (database: Database) => StudyBatch,
  shouldShuffle: boolean,
): StudyState {
  const runtime = useRuntime();
  const [store] = useState(() => createStudyStore(runtime, readFirstBatch(runtime.database)));
  const state = useConcurrentStore(store);
  const { refreshCards, setShuffled } = state;
  useRefreshOnReturn(refreshCards);
  useEffect(() => setShuffled(shouldShuffle), [setShuffled, shouldShuffle]);
  return {
    ...state,
    revealCard: deferRender(state.revealCard),
    markCard: deferRender(state.markCard),
    showNextCard: deferRender(state.showNextCard),
    advanceSession: deferRender(state.advanceSession),
    showPreviousCard: deferRender(state.showPreviousCard),
  };
}
