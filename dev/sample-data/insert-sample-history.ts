import type { Transaction } from '@/db/database';
import { brewLogs } from '@/db/schema/brew';
import { cards } from '@/db/schema/library';
import { studySessions } from '@/db/schema/study';
import { focusSessions, readingSessions } from '@/db/schema/timers';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { countKnownCards, recordKnownCountChange } from '@/db/stats/known-counts';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { createRandom, sampleUniform, type Random } from '../../scripts/seeded-random';

const RANDOM_SEED = 7;
const INACTIVE_DAY_OFFSETS = [12, 13, 45];

const SAMPLE_BREWS = [
  {
    methodId: 'v60',
    coffeeG: 20,
    waterMl: 320,
    yieldMl: 280,
    ratio: 16,
    rating: 5,
    taste: 'balanced',
    note: 'Washed Ethiopian, 22 clicks',
  },
  {
    methodId: 'aeropress',
    coffeeG: 11,
    waterMl: 200,
    yieldMl: 178,
    ratio: 18.2,
    rating: 3,
    taste: 'sour',
  },
  { methodId: 'espresso', coffeeG: 18, waterMl: 36, yieldMl: 36, ratio: 2, rating: 4 },
] as const;

function insertStudySession(transaction: Transaction, random: Random): void {
  const { database, now, generateId } = transaction;
  const cardsSeen = Math.round(sampleUniform(random, 12, 66));
  const correct = Math.round(cardsSeen * sampleUniform(random, 0.75, 0.98));
  database
    .insert(studySessions)
    .values({
      id: generateId(),
      setId: null,
      kind: 'srs',
      startedAt: now - 10 * MINUTE_MS,
      endedAt: now,
      cardsSeen,
      answerCount: cardsSeen,
      correct,
    })
    .run();
  incrementDayCounts(transaction, getDayKey(now), { cardsStudied: cardsSeen });
}

function insertReadingSession(transaction: Transaction, random: Random): void {
  const { database, now, generateId } = transaction;
  const cues = Math.round(sampleUniform(random, 8, 22));
  const durationSec = cues * 120;
  const startPage = Math.round(sampleUniform(random, 1, 200));
  const expectedPage = startPage + cues;
  database
    .insert(readingSessions)
    .values({
      id: generateId(),
      pagesPerCue: 1,
      minutesPerCue: 2,
      startedAt: now,
      durationSec,
      cues,
      startPage,
      expectedPage,
      actualPage: expectedPage,
    })
    .run();
  incrementDayCounts(transaction, getDayKey(now), { readingSec: durationSec });
}

function insertFocusSession(transaction: Transaction, random: Random): void {
  const { database, now, generateId } = transaction;
  const plannedMin = random() < 0.5 ? 25 : 50;
  const actualSec = plannedMin * 60;
  database
    .insert(focusSessions)
    .values({ id: generateId(), plannedMin, actualSec, completed: true, startedAt: now })
    .run();
  incrementDayCounts(transaction, getDayKey(now), { focusSec: actualSec });
}

/** Cycles through `SAMPLE_BREWS`, followed by one day without a brew. */
function insertBrewLog({ database, now, generateId }: Transaction, dayOffset: number): void {
  const brew = SAMPLE_BREWS[dayOffset % (SAMPLE_BREWS.length + 1)];
  if (!brew) return;
  database
    .insert(brewLogs)
    .values({ ...brew, id: generateId(), brewedAt: now, dayKey: getDayKey(now) })
    .run();
}

/** Dates each known card of the library to one of the last `dayCount` days. */
function insertKnownHistory(transaction: Transaction, random: Random, dayCount: number): void {
  const knownCount = countKnownCards(transaction.database, cards);
  for (let cardIndex = 0; cardIndex < knownCount; cardIndex++) {
    const dayOffset = Math.floor(sampleUniform(random, 0, dayCount));
    recordKnownCountChange({ ...transaction, now: transaction.now - dayOffset * DAY_MS }, 1);
  }
}

/** Inserts a seeded study session for each of the `dayCount` days that end today. */
export function insertStudyHistory(transaction: Transaction, dayCount: number): void {
  const random = createRandom(RANDOM_SEED);
  for (let dayOffset = dayCount - 1; dayOffset >= 0; dayOffset--) {
    insertStudySession({ ...transaction, now: transaction.now - dayOffset * DAY_MS }, random);
  }
  insertKnownHistory(transaction, random, dayCount);
}

/** Inserts seeded sessions and brews for the `dayCount` days that end today. */
export function insertSampleHistory(transaction: Transaction, dayCount: number): void {
  const random = createRandom(RANDOM_SEED);
  for (let dayOffset = dayCount - 1; dayOffset >= 0; dayOffset--) {
    if (INACTIVE_DAY_OFFSETS.includes(dayOffset)) continue;
    const dayTransaction = { ...transaction, now: transaction.now - dayOffset * DAY_MS };
    insertStudySession(dayTransaction, random);
    if (random() < 0.65) insertReadingSession(dayTransaction, random);
    if (random() < 0.5) insertFocusSession(dayTransaction, random);
    insertBrewLog(dayTransaction, dayOffset);
  }
  insertKnownHistory(transaction, random, dayCount);
}
