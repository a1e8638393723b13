import { and, eq, gte, lt, max, or, sql, type SQL } from 'drizzle-orm';

import { listCardIds } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { findSet } from '@/db/library/sets';
import { cards, sets, type CardSet } from '@/db/schema/library';
import { practiceExams } from '@/db/schema/practice-exams';
import { countRows } from '@/db/sql/count-rows';
import { buildExamSchedule, getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';
import { getDayKey, getDayStart } from '@/lib/time/day-key';

import { countFilteredCards, hasActiveCards, matchSetCards } from './card-filters';

/** A card answered today stays in the day's work only while its last answer is a miss. */
function matchRevisionCards(
  setId: string,
  todayKey: string,
  isRevisionDay: boolean,
): SQL | undefined {
  const isWeak = matchSetCards(setId, 'weak');
  return and(
    isRevisionDay ? or(isWeak, matchSetCards(setId, 'learning')) : isWeak,
    or(sql`${cards.lastStudiedDate} is not ${todayKey}`, sql`${cards.missBitmask} & 1`),
  );
}

function findLastPracticeExamDate(database: Database, setId: string): string | null {
  const row = database
    .select({ finishedAt: max(practiceExams.finishedAt) })
    .from(practiceExams)
    .where(eq(practiceExams.scopeId, setId))
    .get();
  return row?.finishedAt ? getDayKey(row.finishedAt) : null;
}

function readExamPlan(database: Database, set: CardSet, todayKey: string): ExamPlan | undefined {
  const { id: setId, name: setName, examDate, examPlanStartDate } = set;
  if (examDate === null || examDate < todayKey || !hasActiveCards(database, setId))
    return undefined;

  const isFirstStudiedToday = and(
    matchSetCards(setId, 'active'),
    gte(cards.studiedAt, getDayStart(todayKey)),
    lt(cards.studiedAt, getDayStart(todayKey, 1)),
  );
  const progress = {
    examDate,
    startDate: examPlanStartDate,
    lastPracticeExamDate: findLastPracticeExamDate(database, setId),
    unstudiedCount: countFilteredCards(database, setId, 'new'),
    studiedTodayCount: countRows(database, cards, isFirstStudiedToday),
  };
  const schedule = buildExamSchedule(progress, todayKey);
  const isRevisionCard = matchRevisionCards(setId, todayKey, schedule.isRevisionDay);
  return { ...schedule, setId, setName, revisionCount: countRows(database, cards, isRevisionCard) };
}

/** Returns `undefined` unless `setId` has cards to study and an exam from `todayKey` on. */
export function findExamPlan(
  database: Database,
  setId: string,
  todayKey: string,
): ExamPlan | undefined {
  const set = findSet(database, setId);
  return set && readExamPlan(database, set, todayKey);
}

/** Returns the plan of the nearest exam that has work left today, else of the nearest exam. */
export function findUrgentExamPlan(database: Database, todayKey: string): ExamPlan | undefined {
  const examSets = database
    .select()
    .from(sets)
    .where(gte(sets.examDate, todayKey))
    .orderBy(sets.examDate)
    .all();
  let nearestPlan: ExamPlan | undefined;
  for (const set of examSets) {
    const plan = readExamPlan(database, set, todayKey);
    if (plan && getNextExamTask(plan)) return plan;
    nearestPlan ??= plan;
  }
  return nearestPlan;
}

/** Returns the cards left in today's work: those to revise, then the new ones. */
export function listExamPlanCardIds(database: Database, setId: string, todayKey: string): string[] {
  const plan = findExamPlan(database, setId, todayKey);
  if (!plan) return [];
  return [
    ...listCardIds(database, matchRevisionCards(setId, todayKey, plan.isRevisionDay)),
    ...listCardIds(database, matchSetCards(setId, 'new'), plan.newCount),
  ];
}
