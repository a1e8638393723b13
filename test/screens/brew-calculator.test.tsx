import { screen } from '@testing-library/react-native';

import { doublePressControl, dragSlider, enterText, pressControl } from '../actions/user-actions';
import { seedBrewLog, seedCoffeeTimer } from '../builders/brew-builders';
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
    ['Chemex', 'Water: 501 ml, 16.9 oz'],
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
