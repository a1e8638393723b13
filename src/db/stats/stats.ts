import { count, eq, gt, gte, like, min, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { brewLogs } from '@/db/schema/brew';
import { dayActivities } from '@/db/schema/stats';
import { studySessions } from '@/db/schema/study';
import {
  MIN_STREAK_CARD_COUNT,
  MIN_STREAK_DURATION_SEC,
  type DayActivity,
} from '@/lib/stats/day-activity';
import { countStreakDays } from '@/lib/stats/streak';

type BrewTotals = { yieldMl: number; firstDayKey: string | null };
type ReviewTotals = { answerCount: number; correctCount: number };

const { date, cardsStudied, readingSec, focusSec } = dayActivities;

/** Unlike `sum`, SQLite's `total` returns 0 for no rows. */
function selectTotal(column: SQLiteColumn): SQL<number> {
  return sql<number>`total(${column})`;
}

/** Returns the days with any study, reading or focus, oldest first. */
export function listDayActivities(database: Database): DayActivity[] {
  return database
    .select({ date, cardsStudied, readingSec, focusSec })
    .from(dayActivities)
    .where(or(gt(cardsStudied, 0), gt(readingSec, 0), gt(focusSec, 0)))
    .orderBy(date)
    .all();
}

/** Equals `calculateStreak` over all days, but transfers one string instead of a row per day. */
export function getCurrentStreak(database: Database, todayKey: string): number {
  const row = database
    .select({ dayKeys: sql<string | null>`group_concat(${date})` })
    .from(dayActivities)
    .where(
      or(
        gte(cardsStudied, MIN_STREAK_CARD_COUNT),
        gte(sql`${readingSec} + ${focusSec}`, MIN_STREAK_DURATION_SEC),
      ),
    )
    .get();
  return countStreakDays(row?.dayKeys?.split(',') ?? [], todayKey);
}

export function getBrewTotals(database: Database): BrewTotals {
  const row = database
    .select({ yieldMl: selectTotal(brewLogs.yieldMl), firstDayKey: min(brewLogs.dayKey) })
    .from(brewLogs)
    .get();
  return row ?? { yieldMl: 0, firstDayKey: null };
}

/** Maps each day key of `monthKey` that has brews to their count. */
export function countBrewsByDay(database: Database, monthKey: string): Map<string, number> {
  const rows = database
    .select({ dayKey: brewLogs.dayKey, brewCount: count() })
    .from(brewLogs)
    .where(like(brewLogs.dayKey, `${monthKey}-%`))
    .groupBy(brewLogs.dayKey)
    .all();
  return new Map(rows.map(({ dayKey, brewCount }) => [dayKey, brewCount]));
}

export function getReviewTotals(database: Database): ReviewTotals {
  const row = database
    .select({
      answerCount: selectTotal(studySessions.answerCount),
      correctCount: selectTotal(studySessions.correct),
    })
    .from(studySessions)
    .where(eq(studySessions.kind, 'srs'))
    .get();
  return row ?? { answerCount: 0, correctCount: 0 };
}
