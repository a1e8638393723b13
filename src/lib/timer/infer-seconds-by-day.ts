import {
  sliceSecondsByDay,
  splitSecondsByDay,
  sumSeconds,
  type SecondsByDay,
} from './seconds-by-day';
import { SECOND_MS } from '../time/units';

type Version1Session = { id: string; startedAt: number; durationSec: number };

function getEarliestEndTime({ startedAt, durationSec }: Version1Session): number {
  return startedAt + durationSec * SECOND_MS;
}

function sumDurationsSec(sessions: Version1Session[]): number {
  return sessions.reduce((totalSec, { durationSec }) => totalSec + durationSec, 0);
}

/** Assumes no pause and the current time zone, and takes no more from a day than it holds. */
function estimateSecondsByDay(session: Version1Session, dayTotals: SecondsByDay): SecondsByDay {
  const estimate = splitSecondsByDay([
    { startedAt: session.startedAt, endedAt: getEarliestEndTime(session) },
  ]);
  return Object.fromEntries(
    Object.entries(estimate).map(([dayKey, seconds]) => [
      dayKey,
      Math.min(seconds, dayTotals[dayKey] ?? 0),
    ]),
  );
}

/**
 * Reconstructs the days of a session of format version 1, which recorded neither its pauses nor its
 * time zone. `sessions` are all such sessions of its timer, oldest first, and `dayTotals` is what
 * they added to each day. One ran at a time, so they filled those days in order.
 */
export function inferSecondsByDay(
  session: Version1Session,
  sessions: Version1Session[],
  dayTotals: SecondsByDay,
): SecondsByDay {
  // Only a change of the clock makes two sessions overlap.
  const hasOverlap = sessions.some(
    (other) =>
      other.id !== session.id &&
      other.startedAt < getEarliestEndTime(session) &&
      session.startedAt < getEarliestEndTime(other),
  );
  if (hasOverlap || sumDurationsSec(sessions) !== sumSeconds(dayTotals))
    return estimateSecondsByDay(session, dayTotals);

  const sessionIndex = sessions.findIndex(({ id }) => id === session.id);
  const earlierSec = sumDurationsSec(sessions.slice(0, sessionIndex));
  return sliceSecondsByDay(dayTotals, earlierSec, earlierSec + session.durationSec);
}
