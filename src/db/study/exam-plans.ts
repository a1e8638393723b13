import { and, eq, gte, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, sets } from '@/db/schema/library';
import { buildExamPlan, type ExamPlan } from '@/lib/study/exam-plan';
import { getDayStart } from '@/lib/time/day-key';

/** Returns a plan per set that has cards and an exam from `todayKey` on, or only that of `setId`. */
export function listExamPlans(database: Database, todayKey: string, setId?: string): ExamPlan[] {
  const isInSet = eq(cards.setId, sets.id);
  const isStudiedToday = and(
    gte(cards.studiedAt, getDayStart(todayKey)),
    lt(cards.studiedAt, getDayStart(todayKey, 1)),
  );
  return database
    .select({
      examDate: sql<string>`${sets.examDate}`,
      flockSize: sets.flockSize,
      unstudiedCount: database.$count(cards, and(isInSet, eq(cards.stage, 'unstudied'))),
      studiedTodayCount: database.$count(cards, and(isInSet, isStudiedToday)),
    })
    .from(sets)
    .where(
      and(
        setId === undefined ? undefined : eq(sets.id, setId),
        gte(sets.examDate, todayKey),
        sql`exists (select 1 from ${cards} where ${isInSet})`,
      ),
    )
    .all()
    .map((progress) => buildExamPlan(progress, todayKey));
}
