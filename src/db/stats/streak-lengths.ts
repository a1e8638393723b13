import { desc, gte, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dayActivities } from '@/db/schema/stats';
import { listRows } from '@/db/sql/json-results';
import type { DayActivity } from '@/lib/stats/day-activity';
import { listDayStreaks } from '@/lib/stats/streak';

const { date, cardsStudied, readingSec, focusSec } = dayActivities;

function listDaysFrom(database: Database, firstDayKey: string): DayActivity[] {
  const columns = { date, cardsStudied, readingSec, focusSec };
  const days = database.select(columns).from(dayActivities).where(gte(date, firstDayKey));
  return listRows(database, days.orderBy(date), columns);
}

/** Derives `streakLength` for `firstDayKey` and every later day. It defaults to all days. */
export function updateStreakLengths(database: Database, firstDayKey: string = '0001-01-01'): void {
  const precedingDay = database
    .select()
    .from(dayActivities)
    .where(lt(date, firstDayKey))
    .orderBy(desc(date))
    .limit(1)
    .get();
  const dayStreaks = listDayStreaks(listDaysFrom(database, firstDayKey), precedingDay);
  const lengthsByDate = Object.fromEntries(dayStreaks.map((day) => [day.date, day.streakLength]));
  database.run(sql`
    update ${dayActivities} set streak_length = lengths.value
    from json_each(${JSON.stringify(lengthsByDate)}) as lengths where ${date} = lengths.key`);
}
