import { saveFocusRounds } from '@/db/focus/focus-sessions';
import { createBook, updateBook } from '@/db/pacer/books';
import { saveReadingSession } from '@/db/pacer/reading-sessions';
import { writeRunningTimer } from '@/db/timers/running-timers';
import { buildFocusTimeline } from '@/lib/focus/focus-plan';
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

/** Adds a 300-page book that is on page 100 at 1 page per 2 minutes, and returns its identifier. */
export function seedBook(transaction, overrides = {}) {
  const details = {
    title: 'Walden',
    author: null,
    pageCount: 300,
    currentPage: 100,
    coverFileName: null,
  };
  const bookId = createBook(transaction, details, { pagesPerCue: 1, minutesPerCue: 2 });
  updateBook(transaction, bookId, { ...details, ...overrides });
  return overrides.id ?? bookId;
}

/** Saves a running focus timer. `overrides` change its plan. */
export function seedFocusTimer(transaction, { elapsedMin = 9, ...overrides } = {}) {
  const plan = {
    id: 'timer',
    roundMin: 25,
    label: null,
    cycle: null,
    firstPhaseIndex: 0,
    savedStepCount: 0,
    ...overrides,
  };
  const stopwatch = startStopwatch(transaction.now - elapsedMin * MINUTE_MS);
  writeRunningTimer(transaction, 'focus', {
    plan,
    timeline: buildFocusTimeline(plan),
    stopwatch,
    offsetMs: 0,
    savedAt: stopwatch.startedAt,
  });
}

export function seedPausedPacer(transaction) {
  const stopwatch = pauseStopwatch(
    startStopwatch(transaction.now - 15.25 * MINUTE_MS),
    transaction.now,
  );
  writeRunningTimer(transaction, 'pacer', {
    startPage: 84,
    pagesPerCue: 1,
    minutesPerCue: 2,
    stopwatch,
  });
}
