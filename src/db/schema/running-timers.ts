import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Stored beside the sessions, so that saving a session and clearing its timer is atomic. */
export const runningTimers = sqliteTable('running_timers', {
  kind: text('kind', { enum: ['pacer', 'focus', 'brew', 'tea'] }).primaryKey(),
  json: text('json').notNull(),
});
