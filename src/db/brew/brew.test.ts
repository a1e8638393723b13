import { getDefaultRecipe } from '@/lib/brew/recipes/bundled-recipes';

import { listBeanMethodIds, listDialInBrews } from './bean-history';
import { deleteBean, sumUsedCoffeeG } from './beans';
import { readDefaultSetup } from './brew-setup';
import { getRecipeOrDefault, saveCustomRecipe } from './recipes';
import { readBrewLogs, seedBean, seedBrewLog } from '../../../test/builders/brew-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

/** Inserts `logs`, newest first, as brews of `bean-1` unless they differ. */
async function seedLogs(...logs) {
  const transaction = await createTestTransaction();
  seedBean(transaction);
  logs.forEach((log, index) => {
    seedBrewLog(transaction, {
      id: `log-${index}`,
      beanId: 'bean-1',
      brewedAt: transaction.now - index - 1,
      ...log,
    });
  });
  return transaction;
}

describe('a bean', () => {
  test('sums only its own doses', async () => {
    const { database } = await seedLogs({ coffeeG: 18.5 }, { coffeeG: 20 }, { beanId: null });

    expect(sumUsedCoffeeG(database, 'bean-1')).toBe(38.5);
  });

  test('lists its methods by their last use', async () => {
    const { database } = await seedLogs({ methodId: 'clever' }, {}, { methodId: 'clever' });

    expect(listBeanMethodIds(database, 'bean-1')).toEqual(['clever', 'v60']);
  });

  test('bases advice on its top-rated brew, however old', async () => {
    const { database } = await seedLogs(...Array(30).fill({ rating: 3 }), { rating: 5 });

    expect(listDialInBrews(database, 'bean-1', 'v60').at(-1).id).toBe('log-30');
  });

  test('leaves its brews in the log when deleted', async () => {
    const transaction = await seedLogs({});

    deleteBean(transaction, 'bean-1');

    expect(readBrewLogs(transaction)).toMatchObject([{ beanId: null }]);
  });
});

describe('the default setup', () => {
  const LAST_LOG = { recipeId: 'v60-one-cup', grindSetting: '22', tempC: 91 };

  test('repeats the last brew of the recipe', async () => {
    const { database } = await seedLogs(LAST_LOG);

    expect(readDefaultSetup(database, 'v60', 'v60-one-cup', 'bean-1')).toEqual({
      beanId: 'bean-1',
      grindSetting: '22',
      tempC: 91,
    });
  });

  test('prefers the grind of the same bean', async () => {
    const { database } = await seedLogs({ beanId: null, grindSetting: '30' }, LAST_LOG);

    expect(readDefaultSetup(database, 'v60', 'v60-one-cup', 'bean-1').grindSetting).toBe('22');
  });

  test('takes no grind from another method', async () => {
    const { database } = await seedLogs(LAST_LOG);

    expect(
      readDefaultSetup(database, 'espresso', 'espresso-classic', 'bean-1').grindSetting,
    ).toBeNull();
  });

  test('takes the temperature of another recipe', async () => {
    const { database } = await seedLogs(LAST_LOG);

    expect(readDefaultSetup(database, 'v60', 'v60-four-six', 'bean-1').tempC).toBe(92);
  });

  test('takes the temperature of a recipe edited since the last brew', async () => {
    const transaction = await seedLogs({ ...LAST_LOG, recipeId: 'recipe-1' });

    saveCustomRecipe(transaction, { ...getDefaultRecipe('v60'), tempC: 88 }, 'recipe-1');

    expect(readDefaultSetup(transaction.database, 'v60', 'recipe-1', null).tempC).toBe(88);
  });
});

test.each(['deleted-recipe', 'chemex-iced'])(
  'replaces %s with the default V60 recipe',
  async (recipeId) => {
    const { database } = await seedLogs();

    expect(getRecipeOrDefault(database, 'v60', recipeId).id).toBe('v60-one-cup');
  },
);
