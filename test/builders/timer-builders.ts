import { saveFocusRounds } from '@/db/focus/focus-sessions';
import { saveReadingSession } from '@/db/pacer/reading-sessions';
import { MINUTE_MS } from '@/lib/time/units';
import { pauseStopwatch, startStopwatch } from '@/lib/timer/stopwatch';

/** Returns a stopwatch that ran for `durationMin` until `endedAt`. */
function buildStopwatch(endedAt, durationMin) {
  return pauseStopwatch(startStopwatch(endedAt - durationMin * MINUTE_MS), endedAt);
}

/** Saves a reading session that ends at `transaction.now`, and returns its identifier. */
export function seedReadingSession(transaction, { durationMin = 30, ...overrides } = {}) {
  return saveReadingSession(transaction, {
    id: transaction.generateId(),
    bookId: null,
    startPage: 10,
    pagesPerCue: 1,
    minutesPerCue: 2,
    stopwatch: buildStopwatch(transaction.now, durationMin),
    ...overrides,
  }).id;
}

/** Saves a completed focus round that ends at `transaction.now`, and returns its identifier. */
export function seedFocusSession(transaction, { durationMin = 25, ...overrides } = {}) {
  const id = transaction.generateId();
  const { intervals } = buildStopwatch(transaction.now, durationMin);
  saveFocusRounds(transaction, [
    { id, label: null, plannedMin: 25, isCompleted: true, intervals, ...overrides },
  ]);
  return id;
}
