import { screen } from '@testing-library/react-native';

import { readSettings } from '@/db/settings/settings';

import {
  advanceTime,
  doublePressControl,
  dragSlider,
  enterText,
  pressButtons,
  pressControl,
  suspendApp,
} from '../actions/user-actions';
import { seedBrewLog, seedCoffeeTimer, seedCustomRecipe } from '../builders/brew-builders';
import { renderApp } from '../support/render-app';

function renderCalculator(options?) {
  return renderApp({ isPro: true, path: '/brew/v60', ...options });
}

describe('amounts', () => {
  test('gives 328 ml for "20,5" at 1:16', async () => {
    await renderCalculator();

    await enterText('Coffee', '20,5');

    expect(screen.getByLabelText('Water: 328 ml, 11.1 oz')).toBeOnTheScreen();
  });

  test('takes the water in ounces under that setting', async () => {
    await renderCalculator({ settings: { units: 'oz' } });
    await pressControl('From water', 'radio');

    await enterText('Water', '12');

    expect(screen.getByLabelText('Coffee: 22.2 g')).toBeOnTheScreen();
  });

  test('derives an espresso dose from the yield', async () => {
    await renderCalculator({ path: '/brew/espresso' });
    await pressControl('From yield', 'radio');

    await enterText('Yield', '40');

    expect(screen.getByLabelText('Coffee: 20 g')).toBeOnTheScreen();
  });

  test('names the range that works at the current ratio', async () => {
    await renderCalculator();
    await pressControl('From water', 'radio');

    await enterText('Water', '2000');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 16 to 1,600 ml.');
  });

  test('resets the ratio to the default of the method', async () => {
    await renderCalculator();
    await dragSlider('Ratio', 12);

    await pressControl('Reset to 1:16');

    expect(screen.getByText('1:16')).toBeOnTheScreen();
  });

  test.each([
    ['V60', 'Water: 306 ml, 10.3 oz'],
    ['Chemex', 'Water: 500 ml, 16.9 oz'],
  ])(
    'after a change to the V60, opens %s with its own values',
    async (methodName, expectedLabel) => {
      await renderCalculator();
      await enterText('Coffee', '20');
      await dragSlider('Ratio', 15.300001);

      await pressControl('Back');
      await pressControl(new RegExp(`^${methodName},`));

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('still calculates on a full disk', async () => {
    const { services } = await renderCalculator();
    services.databaseFile.failWrites();

    await enterText('Coffee', '20');

    expect(screen.getByLabelText('Yield: 280 ml, 9.5 oz')).toBeOnTheScreen();
  });
});

describe('a typed amount', () => {
  async function renderWithDose(text) {
    const runtime = await renderCalculator();
    await enterText('Coffee', text);
    return runtime;
  }

  function readSavedAmount({ database }) {
    return readSettings(database).brew.lastInputs.v60?.amount;
  }

  test('is not saved during the keystroke', async () => {
    const runtime = await renderWithDose('20');

    expect(readSavedAmount(runtime)).toBeUndefined();
  });

  test.each([
    ['after a second', ({ services }) => advanceTime(services, 1000)],
    ['when the app enters the background', ({ services }) => suspendApp(services, 0)],
    ['when the screen closes', () => pressControl('Back')],
  ])('is saved %s', async (_description, triggerSave) => {
    const runtime = await renderWithDose('20');

    await triggerSave(runtime);

    expect(readSavedAmount(runtime)).toBe(20);
  });

  test('is saved although invalid text follows it', async () => {
    const runtime = await renderWithDose('20');

    await enterText('Coffee', '200');
    await advanceTime(runtime.services, 1000);

    expect(readSavedAmount(runtime)).toBe(20);
  });

  test('does not override a recipe that is selected before the save', async () => {
    const runtime = await renderWithDose('20');

    await pressControl(/^One cup,/);
    await pressControl(/^Iced pour-over,/, 'radio');
    await advanceTime(runtime.services, 1000);

    expect(readSavedAmount(runtime)).toBeUndefined();
  });
});

describe('recipes', () => {
  const customRecipeOptions = {
    seed: seedCustomRecipe,
    settings: { brew: { recipeIds: { v60: 'recipe-1' } } },
  };

  test('scales the ice of a selected recipe with the dose', async () => {
    await renderCalculator();
    await pressControl(/^One cup, After James Hoffmann/);
    await pressControl(/^Iced pour-over,/, 'radio');

    await enterText('Coffee', '26');

    expect(screen.getByText('240 g to brew · 160 g of ice')).toBeOnTheScreen();
  });

  test('says by how much the pours fall short', async () => {
    await renderCalculator({ path: '/brew/recipes/v60-four-six' });
    await pressControl(/^First pour,/);

    await enterText('Pour (g)', '50');

    expect(screen.getByText('The water adds up to 290 g, 10 g short of 300 g.')).toBeOnTheScreen();
  });

  test('selects a saved duplicate', async () => {
    await renderCalculator();
    await pressControl('Duplicate and edit');
    await enterText('Name', 'Sunday');

    await pressControl('Save recipe');

    expect(screen.getByRole('button', { name: /^Sunday, Your recipe/ })).toBeOnTheScreen();
  });

  test('calculates with an edited ratio', async () => {
    await renderCalculator(customRecipeOptions);
    await enterText('Coffee', '20');
    await pressControl('Edit recipe');
    await enterText('Ratio (1 to…)', '14');

    await pressButtons(['Scale to fit', 'Save recipe']);

    expect(screen.getByLabelText(/^Water: 210 ml/)).toBeOnTheScreen();
  });

  test('returns to the default after the selected recipe is deleted', async () => {
    await renderCalculator(customRecipeOptions);

    await pressButtons(['Edit recipe', 'Delete', 'Delete recipe']);

    expect(screen.getByRole('button', { name: /^One cup,/ })).toBeOnTheScreen();
  });
});

describe('advice', () => {
  const seed = (transaction) => seedBrewLog(transaction, { taste: 'sour' });

  test('follows from the taste of the last brew', async () => {
    await renderCalculator({ seed });

    expect(screen.getByText(/^Grind one step finer/)).toBeOnTheScreen();
  });

  test('is absent for another method', async () => {
    await renderCalculator({ seed, path: '/brew/chemex' });

    expect(screen.queryByText('Last time it was sour')).toBeNull();
  });

  test('links to its guide', async () => {
    await renderCalculator({ seed });

    await pressControl('Guide: Sour versus bitter');

    expect(screen.getByRole('heading', { name: 'Which one is it?' })).toBeOnTheScreen();
  });
});

describe('Start', () => {
  const runningBrewOptions = {
    path: '/brew/chemex',
    seed: (transaction) => seedCoffeeTimer(transaction, 50),
  };

  test('is disabled for a dose past the limit', async () => {
    await renderCalculator();

    await enterText('Coffee', '100.1');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('opens one timer on a double tap', async () => {
    await renderCalculator();

    await doublePressControl('Start');

    expect(screen.getAllByText('Get ready', { includeHiddenElements: true })).toHaveLength(1);
    expect(screen.queryByText('A timer is already going')).toBeNull();
  });

  test('stays on the calculator on a full disk', async () => {
    const { services } = await renderCalculator();
    services.databaseFile.failWrites();

    await pressControl('Start');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test.each([
    ['Go to that timer', '0:50 of 3:00'],
    ['Discard it and start', '0:00 of 4:10'],
  ])('during another brew, "%s" shows %s', async (choice, expectedProgress) => {
    await renderCalculator(runningBrewOptions);
    await pressControl('Start');

    await pressControl(choice);

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });
});

test.each(['/brew/siphon', '/brew/guides/milk', '/brew/log/missing'])(
  'shows the not-found screen for %s',
  async (path) => {
    await renderApp({ isPro: true, path });

    expect(screen.getByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
  },
);
