import type { ExamPlan } from '@/lib/study/exam-plan';

import { i18n } from './i18n';

export function formatExamCountdown(daysUntilExam: number): string {
  return i18n.t('library.progress.examCountdown', { count: daysUntilExam });
}

export function formatDailyTarget({ unstudiedCount, remainingChunkCount }: ExamPlan): string {
  if (unstudiedCount === 0) return i18n.t('library.progress.allStudied');
  if (remainingChunkCount === 0) return i18n.t('library.progress.targetMet');
  return i18n.t('library.progress.target', { count: remainingChunkCount });
}
