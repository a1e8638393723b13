import { useState } from 'react';

import type { CardSet } from '@/db/schema/library';
import { deferRender } from '@/hooks/runtime/defer-render';
import { useConcurrentStore } from '@/hooks/runtime/use-concurrent-store';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useRefreshOnReturn } from '@/hooks/study/use-refresh-on-return';
import type { Stage } from '@/lib/memorization/stages';
import { createPassageStore, type PassageState } from '@/stores/memorization/passage-store';

/** Runs one store for the lifetime of the caller. Edits show when its screen regains focus. */
export function usePassageSession(set: CardSet, cardIds: string[], stage?: Stage): PassageState {
  const runtime = useRuntime();
  const [store] = useState(() => createPassageStore(runtime, set, cardIds, stage));
  const state = useConcurrentStore(store);
  useRefreshOnReturn(state.refreshPassage);
  return {
    ...state,
    enterLetters: deferRender(state.enterLetters),
    revealWord: deferRender(state.revealWord),
  };
}
