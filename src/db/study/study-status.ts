import { countSetCards } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { countSets, findLastStudiedSet } from '@/db/library/sets';
import { mergeExamPlans, type ExamPlan } from '@/lib/study/exam-plan';
import { getResumePosition, type ResumePosition } from '@/lib/study/resume-position';

import { listExamPlans } from './exam-plans';

export type StudyStatus =
  | { kind: 'exam'; plan: ExamPlan }
  | { kind: 'resume'; position: ResumePosition }
  | { kind: 'idle'; setCount: number };

/** Returns today's exam target, else the chunk in progress, else the size of the library. */
export function getStudyStatus(database: Database, todayKey: string): StudyStatus {
  const examPlans = listExamPlans(database, todayKey);
  if (examPlans.length > 0) return { kind: 'exam', plan: mergeExamPlans(examPlans) };

  const set = findLastStudiedSet(database);
  const position = set && getResumePosition({ ...set, cardCount: countSetCards(database, set.id) });
  return position ? { kind: 'resume', position } : { kind: 'idle', setCount: countSets(database) };
}
