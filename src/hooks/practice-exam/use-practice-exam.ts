import { useState } from 'react';

import type { CardScope } from '@/db/library/card-scope';
import { useQuestionPrefetch } from '@/hooks/questions/use-question-prefetch';
import { deferRender } from '@/hooks/runtime/defer-render';
import { useConcurrentStore } from '@/hooks/runtime/use-concurrent-store';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useRefreshOnReturn } from '@/hooks/study/use-refresh-on-return';
import type { ExamOptions } from '@/lib/practice-exam/exam-options';
import type { ExamState } from '@/stores/practice-exam/exam-state';
import { createExamStore } from '@/stores/practice-exam/exam-store';

/** Runs one exam for the lifetime of the caller. Edits show when its screen regains focus. */
export function usePracticeExam(scope: CardScope, options: ExamOptions): ExamState {
  const runtime = useRuntime();
  const [store] = useState(() => createExamStore(runtime, scope, options));
  const state = useConcurrentStore(store);
  useRefreshOnReturn(state.refreshCards);
  useQuestionPrefetch(state.prefetchQuestion, state.itemIndex);
  return {
    ...state,
    showItem: deferRender(state.showItem),
  };
}
