import { getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';

import { i18n } from './i18n';

export function formatExamCountdown(daysUntilExam: number): string {
  return i18n.t('library.progress.examCountdown', { count: daysUntilExam });
}

/** Returns what is left of today's work, such as "14 new, 9 to revise". */
export function formatDailyWork(plan: ExamPlan): string {
  const task = getNextExamTask(plan);
  if (task === null) return i18n.t('library.progress.targetMet');
  if (task === 'practiceExam') return i18n.t('library.progress.practiceExam');
  const { newCount, revisionCount } = plan;
  return [
    newCount > 0 && i18n.t('library.progress.newCount', { count: newCount }),
    revisionCount > 0 && i18n.t('library.progress.revisionCount', { count: revisionCount }),
  ]
    .filter(Boolean)
    .join(', ');
}
