import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseDayKey } from '@/lib/time/day-key';

/** The fraction of the days before the exam that bring new cards. The rest only revise. */
const NEW_CARD_DAY_FRACTION = 2 / 3;
/** The practice exam falls due this many days before the real one. */
const PRACTICE_EXAM_LEAD_DAYS = 1;

/** No count includes suspended cards. */
type ExamProgress = {
  examDate: string;
  /** The day on which `examDate` was chosen, if known. */
  startDate: string | null;
  lastPracticeExamDate: string | null;
  unstudiedCount: number;
  /** Cards studied for the first time today. */
  studiedTodayCount: number;
};

type ExamSchedule = {
  /** 0 on the day of the exam. */
  daysUntilExam: number;
  /** The new cards still to study today. */
  newCount: number;
  /** The set had no new card at midnight, so every card that is not known comes back. */
  isRevisionDay: boolean;
  isPracticeExamDue: boolean;
};

export type ExamPlan = ExamSchedule & { setId: string; setName: string; revisionCount: number };

/** Returns a negative number when `examDate` is before `dayKey`. */
export function getDaysUntilExam(examDate: string, dayKey: string): number {
  return differenceInCalendarDays(parseDayKey(examDate), parseDayKey(dayKey));
}

function getNewCardDayCount(dayCount: number): number {
  return Math.max(1, Math.round(dayCount * NEW_CARD_DAY_FRACTION));
}

/** Counts today. A plan that has fallen behind, or has no `startDate`, starts again today. */
function getRemainingNewCardDayCount(
  { examDate, startDate }: ExamProgress,
  todayKey: string,
): number {
  const daysUntilExam = getDaysUntilExam(examDate, todayKey);
  const planDayCount = Math.max(daysUntilExam, getDaysUntilExam(examDate, startDate ?? todayKey));
  const remainingDayCount = getNewCardDayCount(planDayCount) - (planDayCount - daysUntilExam);
  return remainingDayCount > 0 ? remainingDayCount : getNewCardDayCount(daysUntilExam);
}

/** The target for new cards derives from their count at midnight, so it is constant all day. */
export function buildExamSchedule(progress: ExamProgress, todayKey: string): ExamSchedule {
  const { examDate, lastPracticeExamDate, unstudiedCount, studiedTodayCount } = progress;
  const daysUntilExam = getDaysUntilExam(examDate, todayKey);
  const midnightCount = unstudiedCount + studiedTodayCount;
  const targetCount = Math.ceil(midnightCount / getRemainingNewCardDayCount(progress, todayKey));
  const isPracticeExamDone =
    lastPracticeExamDate !== null &&
    getDaysUntilExam(examDate, lastPracticeExamDate) <= PRACTICE_EXAM_LEAD_DAYS;
  return {
    daysUntilExam,
    newCount: Math.max(0, targetCount - studiedTodayCount),
    isRevisionDay: midnightCount === 0,
    isPracticeExamDue: daysUntilExam <= PRACTICE_EXAM_LEAD_DAYS && !isPracticeExamDone,
  };
}

/** Today's cards come before the practice exam. Returns `null` when the day's work is done. */
export function getNextExamTask(plan: ExamPlan): 'cards' | 'practiceExam' | null {
  if (plan.newCount + plan.revisionCount > 0) return 'cards';
  return plan.isPracticeExamDue ? 'practiceExam' : null;
}
