import type { Stopwatch } from './stopwatch';
import { getDayKey, getDayStart } from '../time/day-key';
import { SECOND_MS } from '../time/units';

/** Maps each local day key to its whole seconds of `intervals`. Fractions carry over to the next. */
export function splitSecondsByDay(intervals: Stopwatch['intervals']): Map<string, number> {
  const secondsByDay = new Map<string, number>();
  let carryMs = 0;
  for (const { startedAt, endedAt } of intervals) {
    let segmentStart = startedAt;
    while (segmentStart < endedAt) {
      const dayKey = getDayKey(segmentStart);
      const segmentEnd = Math.min(endedAt, getDayStart(dayKey, 1));
      const durationMs = carryMs + segmentEnd - segmentStart;
      secondsByDay.set(
        dayKey,
        (secondsByDay.get(dayKey) ?? 0) + Math.floor(durationMs / SECOND_MS),
      );
      carryMs = durationMs % SECOND_MS;
      segmentStart = segmentEnd;
    }
  }
  return secondsByDay;
}
