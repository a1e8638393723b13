import { and, between, eq, gt, isNull, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { dayActivities } from '@/db/schema/stats';
import { focusSessions, readingSessions } from '@/db/schema/timers';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { inferSecondsByDay } from '@/lib/timer/infer-seconds-by-day';
import {
  resizeSecondsByDay,
  splitSecondsByDay,
  type SecondsByDay,
} from '@/lib/timer/seconds-by-day';
import type { Interval } from '@/lib/timer/stopwatch';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

const SESSION_TABLES = {
  pacer: {
    table: readingSessions,
    durationSec: readingSessions.durationSec,
    dayField: 'readingSec',
  },
  focus: { table: focusSessions, durationSec: focusSessions.actualSec, dayField: 'focusSec' },
} as const;

/** Returns each day's seconds minus those of the sessions that record their days, oldest first. */
function readVersion1DayTotals(database: Database, timerKind: SessionTimerKind): SecondsByDay {
  const { table, dayField } = SESSION_TABLES[timerKind];
  const rows = database.values<[string, number]>(sql`
    select day_key, sum(seconds) from (
      select ${dayActivities.date} as day_key, ${dayActivities[dayField]} as seconds from ${dayActivities}
      union all
      select entry.key, -entry.value from ${table}, json_each(${table.secondsByDay}) as entry
    ) group by day_key having sum(seconds) > 0 order by day_key`);
  return Object.fromEntries(rows);
}

/** Returns what the session has added to each day, which is nothing before its first save. */
function readSessionDays(
  database: Database,
  timerKind: SessionTimerKind,
  sessionId: string,
): SecondsByDay {
  const { table, durationSec } = SESSION_TABLES[timerKind];
  const columns = { id: table.id, startedAt: table.startedAt, durationSec };
  const session = database
    .select({ ...columns, secondsByDay: table.secondsByDay })
    .from(table)
    .where(eq(table.id, sessionId))
    .get();
  if (!session) return {};
  if (session.secondsByDay) return session.secondsByDay;

  const version1Sessions = database
    .select(columns)
    .from(table)
    .where(isNull(table.secondsByDay))
    .orderBy(table.startedAt)
    .all();
  return inferSecondsByDay(session, version1Sessions, readVersion1DayTotals(database, timerKind));
}

function updateSessionDays(
  transaction: Transaction,
  timerKind: SessionTimerKind,
  sessionId: string,
  update: (secondsByDay: SecondsByDay) => SecondsByDay,
): SecondsByDay {
  const { dayField } = SESSION_TABLES[timerKind];
  const previousDays = readSessionDays(transaction.database, timerKind, sessionId);
  const nextDays = update(previousDays);
  for (const dayKey of Object.keys({ ...previousDays, ...nextDays })) {
    const changeSec = (nextDays[dayKey] ?? 0) - (previousDays[dayKey] ?? 0);
    if (changeSec !== 0) incrementDayCounts(transaction, dayKey, { [dayField]: changeSec });
  }
  return nextDays;
}

/** Adds the uncounted part of `intervals` to the day totals. Store the result on the session. */
export function extendSessionDays(
  transaction: Transaction,
  timerKind: SessionTimerKind,
  { id, intervals }: { id: string; intervals: Interval[] },
): SecondsByDay {
  return updateSessionDays(transaction, timerKind, id, (days) =>
    splitSecondsByDay(intervals, days),
  );
}

/** Adjusts the day totals to a new `durationSec`. Store the result on the session, or delete it. */
export function resizeSessionDays(
  transaction: Transaction,
  timerKind: SessionTimerKind,
  { id, startedAt, durationSec }: { id: string; startedAt: number; durationSec: number },
): SecondsByDay {
  return updateSessionDays(transaction, timerKind, id, (days) =>
    resizeSecondsByDay(days, durationSec, startedAt),
  );
}

/** Returns the seconds of the days that have any, from `firstDayKey` to `lastDayKey` inclusive. */
export function readDayTotals(
  database: Database,
  timerKind: SessionTimerKind,
  firstDayKey: string,
  lastDayKey: string,
): SecondsByDay {
  const secondsColumn = dayActivities[SESSION_TABLES[timerKind].dayField];
  const rows = database
    .select({ dayKey: dayActivities.date, seconds: secondsColumn })
    .from(dayActivities)
    .where(and(between(dayActivities.date, firstDayKey, lastDayKey), gt(secondsColumn, 0)))
    .all();
  return Object.fromEntries(rows.map(({ dayKey, seconds }) => [dayKey, seconds]));
}
