import type { Database } from '@/db/database';
import { countSets } from '@/db/library/sets';
import type { ExamPlan } from '@/lib/study/exam-plan';

import { findUrgentExamPlan } from './exam-plans';

export type StudyStatus = { kind: 'exam'; plan: ExamPlan } | { kind: 'idle'; setCount: number };

/** Returns the most urgent exam plan, else the size of the library. */
export function getStudyStatus(database: Database, todayKey: string): StudyStatus {
  const plan = findUrgentExamPlan(database, todayKey);
  return plan ? { kind: 'exam', plan } : { kind: 'idle', setCount: countSets(database) };
}
