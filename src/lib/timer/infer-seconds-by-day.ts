import { sliceSecondsByDay, splitSecondsByDay, type SecondsByDay } from './seconds-by-day';
import type { Interval } from './stopwatch';
import { DAY_MS, SECOND_MS } from '../time/units';

type Version1Session = { id: string; startedAt: number; durationSec: number };

function getUnpausedInterval({ startedAt, durationSec }: Version1Session): Interval {
  return { startedAt, endedAt: startedAt + durationSec * SECOND_MS };
}

/**
 * Reconstructs the days of a session of format version 1, which recorded neither its pauses nor its
 * time zone. `sessions` are all such sessions of its timer, oldest first, and `dayTotals` is what
 * they added to each day.
 */
export function inferSecondsByDay(
  session: Version1Session,
  sessions: Version1Session[],
  dayTotals: SecondsByDay,
): SecondsByDay {
  const interval = getUnpausedInterval(session);
  const estimate = splitSecondsByDay([interval]);
  const nearbyIntervals = sessions
    .map(getUnpausedInterval)
    .filter(
      ({ startedAt, endedAt }) =>
        endedAt > interval.startedAt - 2 * DAY_MS && startedAt < interval.endedAt + 2 * DAY_MS,
    );
  const estimatedTotals = splitSecondsByDay(nearbyIntervals);
  const isEstimateExact = Object.keys(estimate).every(
    (dayKey) => estimatedTotals[dayKey] === dayTotals[dayKey],
  );
  if (isEstimateExact) return estimate;

  // A pause or another time zone moved some time. Sessions never overlap, so they filled the days in order.
  const sessionIndex = sessions.findIndex(({ id }) => id === session.id);
  const earlierSec = sessions
    .slice(0, sessionIndex)
    .reduce((totalSec, { durationSec }) => totalSec + durationSec, 0);
  return sliceSecondsByDay(dayTotals, earlierSec, earlierSec + session.durationSec);
}
