import { saveBean } from '@/db/brew/beans';
import { saveCustomRecipe } from '@/db/brew/recipes';
import { brewLogs } from '@/db/schema/brew';
import { writeRunningTimer } from '@/db/timers/running-timers';
import { buildCoffeePlan } from '@/lib/brew/coffee-plan';
import { getDefaultRecipe } from '@/lib/brew/recipes/bundled-recipes';
import { getDefaultTeaProfile } from '@/lib/brew/tea';
import { getDayKey, shiftDayKey } from '@/lib/time/day-key';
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

/** Saves a version 1 coffee timer that is `positionSec` past its lead-in. */
export function seedCoffeeTimer(transaction, positionSec, recipe = V60_RECIPE) {
  const stopwatch = startStopwatch(transaction.now - LEAD_IN_MS - positionSec * 1000);
  writeRunningTimer(transaction, 'brew', { recipe, stopwatch, skippedMs: 0 });
}

export function seedTeaTimer(transaction, elapsedSec, recipe = GREEN_TEA_RECIPE) {
  const stopwatch = startStopwatch(transaction.now - elapsedSec * 1000);
  writeRunningTimer(transaction, 'tea', { recipe, stopwatch, skippedMs: 0 });
}

export const CUSTOM_RECIPE = { ...getDefaultRecipe('v60'), id: 'recipe-1', name: 'Weekday mug' };

export function seedCustomRecipe(transaction) {
  saveCustomRecipe(transaction, CUSTOM_RECIPE, CUSTOM_RECIPE.id);
}

/** Inserts the 250 g bag `bean-1`, roasted 12 days ago. */
export function seedBean(transaction, overrides = {}) {
  const roastDate = shiftDayKey(getDayKey(transaction.now), -12);
  saveBean(
    transaction,
    { name: 'Guji, washed', roastDate, bagWeightG: 250, ...overrides },
    'bean-1',
  );
}

export function buildPlan(overrides = {}) {
  const setup = { beanId: null, grindSetting: null, tempC: 95 };
  return { ...buildCoffeePlan(V60_RECIPE, getDefaultRecipe('v60'), setup), ...overrides };
}

export function buildTeaPlan(teaId, style) {
  return {
    ...getDefaultTeaProfile(teaId, style),
    customName: null,
    volumeMl: 100,
    infusionIndex: 0,
  };
}
