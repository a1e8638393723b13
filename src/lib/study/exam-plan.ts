import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseDayKey } from '@/lib/time/day-key';

import { getChunkCount } from './chunks';

type ExamProgress = {
  examDate: string;
  flockSize: number;
  unstudiedCount: number;
  /** Cards studied for the first time today. */
  studiedTodayCount: number;
};

export type ExamPlan = {
  /** 0 on the day of the exam. */
  daysUntilExam: number;
  unstudiedCount: number;
  /** The chunks still to study today. */
  remainingChunkCount: number;
};

/** Returns a negative number when `examDate` is before `todayKey`. */
export function getDaysUntilExam(examDate: string, todayKey: string): number {
  return differenceInCalendarDays(parseDayKey(examDate), parseDayKey(todayKey));
}

/**
 * Spreads the unstudied cards evenly from today to the day before `examDate`; on that date, all of
 * them fall on today. The target derives from the count at midnight, so it is constant all day.
 */
export function buildExamPlan(
  { examDate, flockSize, unstudiedCount, studiedTodayCount }: ExamProgress,
  todayKey: string,
): ExamPlan {
  const daysUntilExam = getDaysUntilExam(examDate, todayKey);
  const studyDayCount = Math.max(1, daysUntilExam);
  const targetCardCount = Math.ceil((unstudiedCount + studiedTodayCount) / studyDayCount);
  const remainingCardCount = Math.max(0, targetCardCount - studiedTodayCount);
  return {
    daysUntilExam,
    unstudiedCount,
    remainingChunkCount: getChunkCount(remainingCardCount, flockSize),
  };
}

/** Sums the work of the non-empty `plans`, dated by the nearest exam. */
export function mergeExamPlans(plans: readonly ExamPlan[]): ExamPlan {
  return plans.reduce((total, plan) => ({
    daysUntilExam: Math.min(total.daysUntilExam, plan.daysUntilExam),
    unstudiedCount: total.unstudiedCount + plan.unstudiedCount,
    remainingChunkCount: total.remainingChunkCount + plan.remainingChunkCount,
  }));
}
