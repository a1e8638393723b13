import { eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { dayActivities } from '@/db/schema/stats';
import { prepareOnce } from '@/db/sql/prepare-once';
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

const getDayQuery = prepareOnce((database) =>
  database
    .select()
    .from(dayActivities)
    .where(eq(dayActivities.date, sql.placeholder('dayKey')))
    .prepare(),
);

export function getDayCounts(database: Database, dayKey: string): DayCounts {
  return getDayQuery(database).get({ dayKey }) ?? ZERO_COUNTS;
}

const getIncrementStatement = prepareOnce((database) =>
  database
    .insert(dayActivities)
    .values({
      date: sql.placeholder('dayKey'),
      cardsStudied: sql.placeholder('cardsStudied'),
      readingSec: sql.placeholder('readingSec'),
      focusSec: sql.placeholder('focusSec'),
      newCardCount: sql.placeholder('newCardCount'),
      knownCountChange: sql.placeholder('knownCountChange'),
    })
    .onConflictDoUpdate({
      target: dayActivities.date,
      set: {
        cardsStudied: sql`${dayActivities.cardsStudied} + ${sql.placeholder('cardsStudied')}`,
        readingSec: sql`${dayActivities.readingSec} + ${sql.placeholder('readingSec')}`,
        focusSec: sql`${dayActivities.focusSec} + ${sql.placeholder('focusSec')}`,
        newCardCount: sql`${dayActivities.newCardCount} + ${sql.placeholder('newCardCount')}`,
        knownCountChange: sql`${dayActivities.knownCountChange} + ${sql.placeholder('knownCountChange')}`,
      },
    })
    .returning()
    .prepare(),
);

/** Adds `increments` to the counts of `dayKey`. A negative increment reverts an earlier one. */
export function incrementDayCounts(
  { database }: Transaction,
  dayKey: string,
  increments: Partial<DayCounts>,
): void {
  const day = getIncrementStatement(database).get({ dayKey, ...ZERO_COUNTS, ...increments });
  const wasStreakDay = day.streakLength > 0;
  if (isStreakDay(day) !== wasStreakDay) updateStreakLengths(database, dayKey);
}
