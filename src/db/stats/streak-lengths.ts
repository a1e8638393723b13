import { desc, gte, lt, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dayActivities } from '@/db/schema/stats';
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
  const days = database
    .select({ date, cardsStudied, readingSec, focusSec })
    .from(dayActivities)
    .where(gte(date, firstDayKey))
    .orderBy(date)
    .all();
  database.run(sql`
    update ${dayActivities} set streak_length = value ->> 'streakLength'
    from json_each(${JSON.stringify(listDayStreaks(days, precedingDay))})
    where ${date} = value ->> 'date'`);
}
