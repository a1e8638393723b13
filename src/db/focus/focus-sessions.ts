import type { Transaction } from '@/db/database';
import { focusSessions } from '@/db/schema/timers';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { deleteRunningTimer } from '@/db/timers/running-timers';
import { SECOND_MS } from '@/lib/time/units';
import { getRemainingMs, type Countdown } from '@/lib/timer/countdown';
import { splitSecondsByDay } from '@/lib/timer/split-by-day';
import { getElapsedMs } from '@/lib/timer/stopwatch';

/** Records the paused `session`, adds its time to each day that it spans, and clears its timer. */
export function saveFocusSession(
  transaction: Transaction,
  session: Countdown,
): typeof focusSessions.$inferSelect {
  const { database, now, generateId } = transaction;
  const { plannedMin, stopwatch } = session;
  const row = {
    id: generateId(),
    label: null,
    plannedMin,
    actualSec: Math.floor(getElapsedMs(stopwatch, now) / SECOND_MS),
    completed: getRemainingMs(session, now) <= 0,
    startedAt: stopwatch.startedAt,
  };
  database.insert(focusSessions).values(row).run();
  for (const [dayKey, focusSec] of splitSecondsByDay(stopwatch.intervals)) {
    incrementDayCounts(transaction, dayKey, { focusSec });
  }
  deleteRunningTimer(transaction, 'focus');
  return row;
}
