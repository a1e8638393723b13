import { createSoundMix } from '@/db/ambience/sound-mixes';
import type { Transaction } from '@/db/database';
import { saveFocusRounds } from '@/db/focus/focus-sessions';
import { createBook, finishBook } from '@/db/pacer/books';
import { saveReadingSession } from '@/db/pacer/reading-sessions';
import { readSettings, writeSettings } from '@/db/settings/settings';
import { getDayKey, getDayStart } from '@/lib/time/day-key';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { pauseStopwatch, startStopwatch } from '@/lib/timer/stopwatch';

const PACE = { pagesPerCue: 1, minutesPerCue: 2 };
const FOCUS_DAY_COUNT = 30;
const FOCUS_LABELS = ['Pharmacology', 'Thesis', 'Pharmacology', 'Spanish', null];

/** Each book is read daily from `firstDayOffset` until it reaches `endPage`. */
const SAMPLE_BOOKS = [
  {
    title: 'The Time Machine',
    author: 'H. G. Wells',
    pageCount: 118,
    endPage: 118,
    firstDayOffset: -58,
  },
  {
    title: 'The Awakening',
    author: 'Kate Chopin',
    pageCount: 160,
    endPage: 160,
    firstDayOffset: -50,
  },
  {
    title: 'Moby Dick',
    author: 'Herman Melville',
    pageCount: null,
    endPage: 48,
    firstDayOffset: -38,
  },
  { title: 'Emma', author: 'Jane Austen', pageCount: 474, endPage: 61, firstDayOffset: -33 },
  {
    title: 'Walden',
    author: 'Henry David Thoreau',
    pageCount: 216,
    endPage: 140,
    firstDayOffset: -27,
  },
  {
    title: 'Middlemarch',
    author: 'George Eliot',
    pageCount: 880,
    endPage: 312,
    firstDayOffset: -15,
  },
];

function getTimeOnDay({ now }: Transaction, dayOffset: number, hour: number): number {
  return getDayStart(getDayKey(now), dayOffset) + hour * HOUR_MS;
}

function insertSampleBook(
  transaction: Transaction,
  { endPage, firstDayOffset, ...details }: (typeof SAMPLE_BOOKS)[number],
): string {
  let now = getTimeOnDay(transaction, firstDayOffset, 12);
  const bookId = createBook(
    { ...transaction, now },
    { ...details, currentPage: 1, coverFileName: null },
    PACE,
  );
  let startPage = 1;
  for (let dayOffset = firstDayOffset; startPage < endPage; dayOffset += 1) {
    const pageCount = Math.min(endPage - startPage, 16 + ((-7 * dayOffset) % 13));
    const startedAt = getTimeOnDay(transaction, dayOffset, 20) + 3 * pageCount * MINUTE_MS;
    now = startedAt + pageCount * PACE.minutesPerCue * MINUTE_MS;
    const stopwatch = pauseStopwatch(startStopwatch(startedAt), now);
    saveReadingSession(
      { ...transaction, now },
      {
        ...PACE,
        id: transaction.generateId(),
        bookId,
        startPage,
        stopwatch,
        hasReachedGoal: false,
      },
    );
    startPage += pageCount;
  }
  if (endPage === details.pageCount) finishBook({ ...transaction, now }, bookId);
  return bookId;
}

function insertSampleRounds(transaction: Transaction): void {
  for (let dayOffset = -FOCUS_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
    const rounds = Array.from({ length: (-3 * dayOffset) % 4 }, (_, roundIndex) => {
      const startedAt = getTimeOnDay(transaction, dayOffset, 9 + roundIndex / 2);
      return {
        id: transaction.generateId(),
        label: FOCUS_LABELS[-dayOffset % FOCUS_LABELS.length] ?? null,
        plannedMin: 25,
        isCompleted: true,
        intervals: [{ startedAt, endedAt: startedAt + 25 * MINUTE_MS }],
      };
    });
    saveFocusRounds(transaction, rounds);
  }
}

/** Inserts six books with their sessions, a month of focus rounds with their birds, and a mix. */
export function insertSampleTimers(transaction: Transaction): void {
  const bookIds = SAMPLE_BOOKS.map((book) => insertSampleBook(transaction, book));
  insertSampleRounds(transaction);
  createSoundMix(transaction, 'Cabin', { fireplace: 0.7, windy_forest: 0.34 });
  const { focus, pacer } = readSettings(transaction.database);
  writeSettings(transaction, {
    focus: { ...focus, dailyGoalMin: 100 },
    pacer: { ...pacer, bookId: bookIds.at(-1) ?? null },
  });
}
