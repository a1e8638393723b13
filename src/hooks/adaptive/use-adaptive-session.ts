import { useState } from 'react';

import type { CardSet } from '@/db/schema/library';
import { useQuestionPrefetch } from '@/hooks/questions/use-question-prefetch';
import { deferRender } from '@/hooks/runtime/defer-render';
import { useConcurrentStore } from '@/hooks/runtime/use-concurrent-store';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useRefreshOnReturn } from '@/hooks/study/use-refresh-on-return';
import type { AdaptiveState } from '@/stores/adaptive/adaptive-state';
import { createAdaptiveStore } from '@/stores/adaptive/adaptive-store';

/**
 * Runs one store for the lifetime of the caller. Edits and changed options apply once the screen
 * has focus and `isCovered` is `false`, so that no keyboard opens under a sheet.
 */
export function useAdaptiveSession(
  set: CardSet,
  chunkIndex: number,
  isCovered: boolean,
): AdaptiveState {
  const runtime = useRuntime();
  const [store] = useState(() => createAdaptiveStore(runtime, set, chunkIndex));
  const state = useConcurrentStore(store);
  useRefreshOnReturn(state.refreshCards, isCovered);
  useQuestionPrefetch(state.prefetchQuestion, state.answerStatus);
  return {
    ...state,
    submitResponse: deferRender(state.submitResponse),
    overrideAnswerStatus: deferRender(state.overrideAnswerStatus),
    showNextQuestion: deferRender(state.showNextQuestion),
    revealCard: deferRender(state.revealCard),
    markCard: deferRender(state.markCard),
  };
}
