import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const dayActivities = sqliteTable(
  'day_activities',
  {
    /** A day key. */
    date: text('date').primaryKey(),
    cardsStudied: integer('cards_studied').notNull().default(0),
    readingSec: integer('reading_sec').notNull().default(0),
    focusSec: integer('focus_sec').notNull().default(0),
    /** Cards counted toward this day's limit on new cards in review. */
    newCardCount: integer('new_card_count').notNull().default(0),
    /** Cards that became known on this day, minus those that ceased to be. */
    knownCountChange: integer('known_count_change').notNull().default(0),
    /** The consecutive streak days that end on this day. Derived by `updateStreakLengths`. */
    streakLength: integer('streak_length').notNull().default(0),
  },
  (table) => [index('day_activities_by_streak').on(table.streakLength)],
);
