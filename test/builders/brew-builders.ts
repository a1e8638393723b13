import { brewLogs } from '@/db/schema/brew';
import { writeRunningTimer } from '@/db/timers/running-timers';
import { getDayKey } from '@/lib/time/day-key';
import { startStopwatch } from '@/lib/timer/stopwatch';

const LEAD_IN_MS = 3000;

export const V60_RECIPE = { methodId: 'v60', coffeeG: 20, waterMl: 320, yieldMl: 280, ratio: 16 };

export const ESPRESSO_RECIPE = {
  methodId: 'espresso',
  coffeeG: 18,
  waterMl: 36,
  yieldMl: 36,
  ratio: 2,
};

export const GREEN_TEA_RECIPE = { teaId: 'green', volumeMl: 350, infusionIndex: 0 };

/** Inserts a V60 brewed now, with the identifier `log-1`, unless `overrides` differ. */
export function seedBrewLog({ database, now }, overrides = {}) {
  const log = { id: 'log-1', ...V60_RECIPE, brewedAt: now, ...overrides };
  database
    .insert(brewLogs)
    .values({ ...log, dayKey: getDayKey(log.brewedAt) })
    .run();
}

export function readBrewLogs({ database }) {
  return database.select().from(brewLogs).all();
}

/** Saves a running coffee timer that is `positionSec` past its lead-in. */
export function seedCoffeeTimer(transaction, positionSec, recipe = V60_RECIPE) {
  const stopwatch = startStopwatch(transaction.now - LEAD_IN_MS - positionSec * 1000);
  writeRunningTimer(transaction, 'brew', { recipe, stopwatch, skippedMs: 0 });
}

export function seedTeaTimer(transaction, elapsedSec, recipe = GREEN_TEA_RECIPE) {
  const stopwatch = startStopwatch(transaction.now - elapsedSec * 1000);
  writeRunningTimer(transaction, 'tea', { recipe, stopwatch, skippedMs: 0 });
}
