import { desc, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dayActivities } from '@/db/schema/stats';
import type { DayActivity } from '@/lib/stats/day-activity';
import { listDayStreaks } from '@/lib/stats/streak';

const { date, cardsStudied, readingSec, focusSec } = dayActivities;

/** Reads the days as one JSON value, because converting years of separate rows is slow. */
function listDaysFrom(database: Database, firstDayKey: string): DayActivity[] {
  const [row] = database.all<{ json: string }>(sql`
    select json_group_array(json_object('date', ${date}, 'cardsStudied', ${cardsStudied},
      'readingSec', ${readingSec}, 'focusSec', ${focusSec}) order by ${date}) as json
    from ${dayActivities} where ${date} >= ${firstDayKey}`);
  return JSON.parse(row?.json ?? '[]');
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
