import { router } from 'expo-router';

import type { CardFilter } from '@/db/study/card-filters';
import type { Continuation } from '@/db/study/continuation';
import { getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';

type ScopeParameters = { setId: string } | { folderId: string };

export function openFilteredStudy(scope: ScopeParameters, filter: CardFilter): void {
  router.navigate({ pathname: '/study/selection', params: { ...scope, filter } });
}

export function openPracticeExam(scope: ScopeParameters): void {
  router.navigate({ pathname: '/practice-exam', params: scope });
}

export function openExamTask(plan: ExamPlan): void {
  const params = { setId: plan.setId };
  if (getNextExamTask(plan) === 'practiceExam') openPracticeExam(params);
  else router.navigate({ pathname: '/study/exam-plan', params });
}

export function openContinuation(continuation: Continuation): void {
  const { scopeId: setId, mode } = continuation;
  if (mode === 'selection') {
    router.navigate('/study/resume-selection');
  } else if (mode === 'examPlan') {
    openExamTask(continuation.plan);
  } else if (mode === 'memorization') {
    router.navigate({ pathname: '/memorization/[setId]', params: { setId, resume: 'true' } });
  } else {
    const pathname = mode === 'adaptive' ? '/learn/[setId]' : '/study/[setId]';
    router.navigate({ pathname, params: { setId } });
  }
}
