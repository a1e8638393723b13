import { saveBean } from '@/db/brew/beans';
import { insertBrewLog } from '@/db/brew/brew-logs';
import { saveCustomTea } from '@/db/brew/custom-teas';
import { saveCustomRecipe } from '@/db/brew/recipes';
import type { Transaction } from '@/db/database';
import { calculateRecipe } from '@/lib/brew/recipe';
import { getDefaultRecipe } from '@/lib/brew/recipes/bundled-recipes';
import { scaleWater } from '@/lib/brew/recipes/recipe-template';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS, HOUR_MS } from '@/lib/time/units';

/** One brew a day, newest first. */
const FILTER_BREWS = [
  {
    grindSetting: '22 clicks',
    durationSec: 185,
    taste: 'balanced',
    rating: 5,
    note: 'Peach and jasmine',
  },
  { grindSetting: '19 clicks', durationSec: 232, taste: 'bitter', rating: 2 },
  { grindSetting: '24 clicks', durationSec: 168, taste: 'sour', rating: 3 },
  { grindSetting: '26 clicks', durationSec: 141, taste: 'sour', rating: 2 },
] as const;

const ESPRESSO_BREWS = [
  { grindSetting: '2.2', durationSec: 38, yieldMl: 35.5, taste: 'bitter', rating: 3 },
  { grindSetting: '3.0', durationSec: 19, yieldMl: 38, taste: 'sour', rating: 2 },
] as const;

function insertBag(
  transaction: Transaction,
  name: string,
  roaster: string,
  ageDays: number,
): string {
  const roastedAt = transaction.now - ageDays * DAY_MS;
  const details = { name, roaster, roastDate: getDayKey(roastedAt), bagWeightG: 250 };
  return saveBean({ ...transaction, now: roastedAt }, details);
}

function insertFilterBag(transaction: Transaction): void {
  const { id: recipeId, name: recipeName } = getDefaultRecipe('v60');
  const beanId = insertBag(transaction, 'Guji, washed', 'Treeline Roasters', 12);
  const amounts = calculateRecipe('v60', { basis: 'coffee', amount: 20, ratio: 16 });
  FILTER_BREWS.forEach((brew, index) => {
    const log = { ...amounts, ...brew, beanId, recipeId, recipeName, tempC: 94 };
    insertBrewLog(transaction, log, transaction.now - index * DAY_MS);
  });
}

function insertEspressoBag(transaction: Transaction): void {
  const { id: recipeId, name: recipeName, tempC } = getDefaultRecipe('espresso');
  const beanId = insertBag(transaction, 'Cerrado, natural', 'Old Mill Coffee', 20);
  const amounts = calculateRecipe('espresso', { basis: 'coffee', amount: 18, ratio: 2 });
  ESPRESSO_BREWS.forEach((brew, index) => {
    const log = { ...amounts, ...brew, beanId, recipeId, recipeName, tempC };
    insertBrewLog(transaction, log, transaction.now - (index + 1) * DAY_MS - HOUR_MS);
  });
}

/** Inserts a dialed-in bag, a bag that is still being dialed in, a custom recipe and a custom tea. */
export function insertSampleBrews(transaction: Transaction): void {
  insertFilterBag(transaction);
  insertEspressoBag(transaction);
  saveCustomRecipe(transaction, {
    ...scaleWater(getDefaultRecipe('v60'), 330),
    name: 'Weekday mug',
    coffeeG: 22,
    tempC: 93,
  });
  saveCustomTea(transaction, {
    name: 'Da Hong Pao',
    teaId: 'oolong',
    style: 'gongfu',
    gramsPer100ml: 7,
    tempC: 100,
    steepSec: 10,
  });
}
