import { router } from 'expo-router';

import type { CardFilter } from '@/db/study/card-filters';
import type { Continuation } from '@/db/study/continuation';
import { getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';

type CardScope = { setId: string } | { folderId: string };

export function openFilteredStudy(scope: CardScope, filter: CardFilter): void {
  router.navigate({ pathname: '/study/selection', params: { ...scope, filter } });
}

export function openPracticeExam(scope: CardScope): void {
  router.navigate({ pathname: '/practice-exam', params: scope });
}

export function openExamTask(plan: ExamPlan): void {
  const params = { setId: plan.setId };
  if (getNextExamTask(plan) === 'practiceExam') openPracticeExam(params);
  else router.navigate({ pathname: '/study/exam-plan', params });
}

export function openContinuation({ setId, mode }: Continuation): void {
  if (mode === 'memorization') {
    router.navigate({ pathname: '/memorization/[setId]', params: { setId, resume: 'true' } });
  } else {
    const pathname = mode === 'adaptive' ? '/learn/[setId]' : '/study/[setId]';
    router.navigate({ pathname, params: { setId } });
  }
}
