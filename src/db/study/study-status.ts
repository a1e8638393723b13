import type { Database } from '@/db/database';
import { countSets } from '@/db/library/sets';
import { mergeExamPlans, type ExamPlan } from '@/lib/study/exam-plan';

import { listExamPlans } from './exam-plans';

export type StudyStatus = { kind: 'exam'; plan: ExamPlan } | { kind: 'idle'; setCount: number };

/** Returns today's exam target, else the chunk in progress, else the size of the library. */
export function getStudyStatus(database: Database, todayKey: string): StudyStatus {
  const examPlans = listExamPlans(database, todayKey);
  if (examPlans.length > 0) return { kind: 'exam', plan: mergeExamPlans(examPlans) };

  return { kind: 'idle', setCount: countSets(database) };
}
