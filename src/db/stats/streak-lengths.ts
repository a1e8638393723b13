import { gte, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { dayActivities } from '@/db/schema/stats';
import { MIN_STREAK_CARD_COUNT, MIN_STREAK_DURATION_SEC } from '@/lib/stats/day-activity';

/** Derives `streakLength` for `firstDayKey` and every later day. It defaults to all days. */
export function updateStreakLengths(database: Database, firstDayKey: string = '0001-01-01'): void {
  database
    .update(dayActivities)
    .set({ streakLength: 0 })
    .where(gte(dayActivities.date, firstDayKey))
    .run();
  // A day number minus its row number is equal within a run of consecutive days. The run that
  // starts on `firstDayKey` continues the streak of the day before.
  database.run(sql`
    with streak_days as (
      select date, julianday(date) - row_number() over (order by date) as run_id
      from day_activities
      where date >= ${firstDayKey} and (cards_studied >= ${MIN_STREAK_CARD_COUNT}
        or reading_sec + focus_sec >= ${MIN_STREAK_DURATION_SEC})
    ), runs as (
      select date, row_number() over run as run_length, first_value(date) over run as start_date
      from streak_days window run as (partition by run_id order by date)
    ), previous_day as (
      select total(streak_length) as streak_length
      from day_activities where date = date(${firstDayKey}, '-1 day')
    )
    update day_activities
    set streak_length = run_length + iif(start_date = ${firstDayKey}, previous_day.streak_length, 0)
    from runs, previous_day where runs.date = day_activities.date`);
}
