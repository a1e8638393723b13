import type { Transaction } from '@/db/database';
import { focusSessions } from '@/db/schema/timers';
import { incrementDayCounts } from '@/db/stats/day-activities';
import type { FocusRound } from '@/lib/focus/focus-session';
import { SECOND_MS } from '@/lib/time/units';
import { splitSecondsByDay } from '@/lib/timer/split-by-day';
import { sumIntervalsMs } from '@/lib/timer/stopwatch';

/** Records each of `rounds` as a session and adds its time to each day that it spans. */
export function saveFocusRounds(transaction: Transaction, rounds: FocusRound[]): void {
  const { database, now, generateId } = transaction;
  for (const { label, plannedMin, isCompleted, intervals } of rounds) {
    const row = {
      id: generateId(),
      label,
      plannedMin,
      actualSec: Math.floor(sumIntervalsMs(intervals) / SECOND_MS),
      completed: isCompleted,
      startedAt: intervals[0]?.startedAt ?? now,
    };
    database.insert(focusSessions).values(row).run();
    for (const [dayKey, focusSec] of splitSecondsByDay(intervals)) {
      incrementDayCounts(transaction, dayKey, { focusSec });
    }
  }
}
