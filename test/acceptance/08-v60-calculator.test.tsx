import { screen } from '@testing-library/react-native';

import { advanceTime, dragSlider, enterText, pressControl } from '../actions/user-actions';
import { readBrewLogs, seedBrewLog } from '../builders/brew-builders';
import { renderApp } from '../support/render-app';

async function enterRecipe() {
  await pressControl(/^Brewed/);
  await pressControl(/^V60,/);
  await enterText('Coffee', '20');
  await dragSlider('Ratio', 16);
}

async function completeBrew({ services }) {
  await enterRecipe();
  await pressControl('Start');
  await advanceTime(services, 183_000);
  await pressControl('Finish');
}

test('20 g at 1:16 needs 320 ml of water', async () => {
  await renderApp({ isPro: true });

  await enterRecipe();

  expect(screen.getByLabelText('Water: 320 ml, 10.8 oz')).toBeOnTheScreen();
});

test('completing the timer logs a yield of 280 ml', async () => {
  const runtime = await renderApp({ isPro: true });

  await completeBrew(runtime);

  expect(readBrewLogs(runtime)).toMatchObject([{ methodId: 'v60', yieldMl: 280 }]);
});

test('completing the timer raises the ounce stat from 10 to 19.5', async () => {
  const runtime = await renderApp({
    isPro: true,
    seed: (transaction) => seedBrewLog(transaction, { yieldMl: 295.735 }),
  });

  await completeBrew(runtime);
  await pressControl('Done');
  await pressControl('Back');
  await pressControl('Stats', 'tab');

  expect(screen.getByLabelText('Coffee brewed: 19.5 oz')).toBeOnTheScreen();
});
