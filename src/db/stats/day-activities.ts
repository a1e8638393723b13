import { eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { dayActivities } from '@/db/schema/stats';
import { isStreakDay } from '@/lib/stats/day-activity';

import { updateStreakLengths } from './streak-lengths';

type DayCounts = Omit<typeof dayActivities.$inferSelect, 'date' | 'streakLength'>;

const ZERO_COUNTS: DayCounts = {
  cardsStudied: 0,
  readingSec: 0,
  focusSec: 0,
  newCardCount: 0,
  knownCountChange: 0,
};

export function getDayCounts(database: Database, dayKey: string): DayCounts {
  return (
    database.select().from(dayActivities).where(eq(dayActivities.date, dayKey)).get() ?? ZERO_COUNTS
  );
}

/** Adds `increments` to the counts of `dayKey`. A negative increment reverts an earlier one. */
export function incrementDayCounts(
  { database }: Transaction,
  dayKey: string,
  increments: Partial<DayCounts>,
): void {
  const counts = { ...ZERO_COUNTS, ...increments };
  const day = database
    .insert(dayActivities)
    .values({ date: dayKey, ...counts })
    .onConflictDoUpdate({
      target: dayActivities.date,
      set: {
        cardsStudied: sql`${dayActivities.cardsStudied} + ${counts.cardsStudied}`,
        readingSec: sql`${dayActivities.readingSec} + ${counts.readingSec}`,
        focusSec: sql`${dayActivities.focusSec} + ${counts.focusSec}`,
        newCardCount: sql`${dayActivities.newCardCount} + ${counts.newCardCount}`,
        knownCountChange: sql`${dayActivities.knownCountChange} + ${counts.knownCountChange}`,
      },
    })
    .returning()
    .get();
  const wasStreakDay = day.streakLength > 0;
  if (isStreakDay(day) !== wasStreakDay) updateStreakLengths(database, dayKey);
}
