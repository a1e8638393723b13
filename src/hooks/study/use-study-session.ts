import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Database } from '@/db/database';
import type { StudyBatch } from '@/db/study/study-batches';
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
  const state = useStore(store);
  const { refreshCards, setShuffled } = state;
  useRefreshOnReturn(refreshCards);
  useEffect(() => setShuffled(shouldShuffle), [setShuffled, shouldShuffle]);
  return state;
}
