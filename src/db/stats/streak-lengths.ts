import { desc, gte, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dayActivities } from '@/db/schema/stats';
import type { DayActivity } from '@/lib/stats/day-activity';
import { listDayStreaks } from '@/lib/stats/streak';

/** Derives `streakLength` for `firstDayKey` and every later day. It defaults to all days. */
export function updateStreakLengths(database: Database, firstDayKey: string = '0001-01-01'): void {
  const { date, cardsStudied, readingSec, focusSec } = dayActivities;
  const precedingDay = database
    .select()
    .from(dayActivities)
    .where(lt(date, firstDayKey))
    .orderBy(desc(date))
    .limit(1)
    .get();
  // Raw SQL skips drizzle's mapping of each value, which is slow over years of days.
  const days = database.all<DayActivity>(sql`
    select ${date} as date, ${cardsStudied} as cardsStudied,
      ${readingSec} as readingSec, ${focusSec} as focusSec
    from ${dayActivities} where ${date} >= ${firstDayKey} order by ${date}`);
  const lengthsByDate = Object.fromEntries(
    listDayStreaks(days, precedingDay).map((day) => [day.date, day.streakLength]),
  );
  database.run(sql`
    update ${dayActivities} set streak_length = lengths.value
    from json_each(${JSON.stringify(lengthsByDate)}) as lengths where ${date} = lengths.key`);
}
