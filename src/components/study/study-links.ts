import type { Href } from 'expo-router';

import type { CardFilter } from '@/db/study/card-filters';
import type { Continuation } from '@/db/study/continuation';
import { getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';

type ScopeParameters = { setId: string } | { folderId: string };

export function getFilteredStudyHref(scope: ScopeParameters, filter: CardFilter): Href {
  return { pathname: '/study/selection', params: { ...scope, filter } };
}

export function getPracticeExamHref(scope: ScopeParameters): Href {
  return { pathname: '/practice-exam', params: scope };
}

export function getExamTaskHref(plan: ExamPlan): Href {
  const params = { setId: plan.setId };
  if (getNextExamTask(plan) === 'practiceExam') return getPracticeExamHref(params);
  return { pathname: '/study/exam-plan', params };
}

export function getContinuationHref(continuation: Continuation): Href {
  const setId = continuation.scopeId;
  switch (continuation.mode) {
    case 'selection':
      return '/study/resume-selection';
    case 'examPlan':
      return getExamTaskHref(continuation.plan);
    case 'memorization':
      return { pathname: '/memorization/[setId]', params: { setId, resume: 'true' } };
    case 'adaptive':
      return { pathname: '/learn/[setId]', params: { setId } };
    default:
      return { pathname: '/study/[setId]', params: { setId } };
  }
}
