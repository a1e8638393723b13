import { and, between, count, eq, gt, like, max, min, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { brewLogs } from '@/db/schema/brew';
import { dayActivities } from '@/db/schema/stats';
import { studySessions } from '@/db/schema/study';
import type { DayActivity } from '@/lib/stats/day-activity';
import { selectCurrentStreak } from '@/lib/stats/streak';
import { getDayStart, shiftDayKey } from '@/lib/time/day-key';
import { shiftMonthKey } from '@/lib/time/month-grid';

type BrewTotals = { yieldMl: number; firstDayKey: string | null };
type ReviewTotals = { answerCount: number; correctCount: number };

const TIME_ZONE_MARGIN_DAYS = 2;

const { date, cardsStudied, readingSec, focusSec } = dayActivities;

/** Unlike `sum`, SQLite's `total` returns 0 for no rows. */
function selectTotal(column: SQLiteColumn): SQL<number> {
  return sql<number>`total(${column})`;
}

function matchActiveDays(): SQL | undefined {
  return or(gt(cardsStudied, 0), gt(readingSec, 0), gt(focusSec, 0));
}

/** Returns the days with any study, reading or focus in the inclusive range, oldest first. */
export function listDayActivities(
  database: Database,
  firstDayKey: string,
  lastDayKey: string,
): DayActivity[] {
  return database
    .select({ date, cardsStudied, readingSec, focusSec })
    .from(dayActivities)
    .where(and(between(date, firstDayKey, lastDayKey), matchActiveDays()))
    .orderBy(date)
    .all();
}

export function findFirstActiveDayKey(database: Database): string | undefined {
  return database
    .select({ date })
    .from(dayActivities)
    .where(matchActiveDays())
    .orderBy(date)
    .limit(1)
    .get()?.date;
}

/** Equals `calculateStreak` over all days, but reads only today and yesterday. */
export function getCurrentStreak(database: Database, todayKey: string): number {
  const recentDays = database
    .select()
    .from(dayActivities)
    .where(between(date, shiftDayKey(todayKey, -1), todayKey))
    .all();
  return selectCurrentStreak(recentDays, todayKey);
}

export function getBestStreak(database: Database): number {
  const row = database
    .select({ dayCount: max(dayActivities.streakLength) })
    .from(dayActivities)
    .get();
  return row?.dayCount ?? 0;
}

export function getTotalFocusSec(database: Database): number {
  const row = database
    .select({ totalSec: selectTotal(focusSec) })
    .from(dayActivities)
    .get();
  return row?.totalSec ?? 0;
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
  // Only `brewedAt` is indexed. The margin covers a `dayKey` from any other time zone.
  const isNearMonth = between(
    brewLogs.brewedAt,
    getDayStart(`${monthKey}-01`, -TIME_ZONE_MARGIN_DAYS),
    getDayStart(`${shiftMonthKey(monthKey, 1)}-01`, TIME_ZONE_MARGIN_DAYS),
  );
  const rows = database
    .select({ dayKey: brewLogs.dayKey, brewCount: count() })
    .from(brewLogs)
    .where(and(isNearMonth, like(brewLogs.dayKey, `${monthKey}-%`)))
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
