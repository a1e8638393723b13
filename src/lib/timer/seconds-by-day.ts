import { sliceIntervals, type Interval } from './stopwatch';
import { getDayKey, getDayStart } from '../time/day-key';
import { SECOND_MS } from '../time/units';

/** The seconds that a session added to each day key, in the order in which they passed. */
export type SecondsByDay = Record<string, number>;

export function sumSeconds(secondsByDay: SecondsByDay): number {
  return Object.values(secondsByDay).reduce((totalSec, seconds) => totalSec + seconds, 0);
}

/**
 * Adds the whole seconds of `intervals` to their local days; fractions carry over. The leading time
 * that `countedSeconds` already covers keeps its days, even if the time zone has changed since.
 */
export function splitSecondsByDay(
  intervals: Interval[],
  countedSeconds: SecondsByDay = {},
): SecondsByDay {
  const secondsByDay = { ...countedSeconds };
  const countedMs = sumSeconds(countedSeconds) * SECOND_MS;
  let carryMs = 0;
  for (const { startedAt, endedAt } of sliceIntervals(intervals, countedMs, Infinity)) {
    let segmentStart = startedAt;
    while (segmentStart < endedAt) {
      const dayKey = getDayKey(segmentStart);
      const segmentEnd = Math.min(endedAt, getDayStart(dayKey, 1));
      const durationMs = carryMs + segmentEnd - segmentStart;
      secondsByDay[dayKey] = (secondsByDay[dayKey] ?? 0) + Math.floor(durationMs / SECOND_MS);
      carryMs = durationMs % SECOND_MS;
      segmentStart = segmentEnd;
    }
  }
  return secondsByDay;
}

/** Lays the days end to end and returns the part from `startSec` to `endSec`. */
export function sliceSecondsByDay(
  secondsByDay: SecondsByDay,
  startSec: number,
  endSec: number,
): SecondsByDay {
  const slice: SecondsByDay = {};
  let offsetSec = 0;
  for (const [dayKey, seconds] of Object.entries(secondsByDay)) {
    const overlapSec = Math.min(endSec, offsetSec + seconds) - Math.max(startSec, offsetSec);
    if (overlapSec > 0) slice[dayKey] = overlapSec;
    offsetSec += seconds;
  }
  return slice;
}

/** Moves the end of a session: removed time leaves its last days, added time joins its last day. */
export function resizeSecondsByDay(
  secondsByDay: SecondsByDay,
  durationSec: number,
  startedAt: number,
): SecondsByDay {
  const addedSec = durationSec - sumSeconds(secondsByDay);
  if (addedSec <= 0) return sliceSecondsByDay(secondsByDay, 0, durationSec);
  const lastDayKey = Object.keys(secondsByDay).at(-1) ?? getDayKey(startedAt);
  return { ...secondsByDay, [lastDayKey]: (secondsByDay[lastDayKey] ?? 0) + addedSec };
}

export function getStartDayKey(session: {
  startedAt: number;
  secondsByDay: SecondsByDay | null;
}): string {
  return Object.keys(session.secondsByDay ?? {})[0] ?? getDayKey(session.startedAt);
}
