import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/time/units';

import {
  doublePressControl,
  pressButtons,
  pressControl,
  suspendApp,
} from '../actions/user-actions';
import { GREEN_TEA_RECIPE, readBrewLogs, seedTeaTimer } from '../builders/brew-builders';
import { renderApp } from '../support/render-app';

function renderTeaTimer(elapsedSec, recipe?) {
  return renderApp({
    isPro: true,
    path: '/brew/tea/timer',
    seed: (transaction) => seedTeaTimer(transaction, elapsedSec, recipe),
  });
}

describe('tea', () => {
  test.each([
    ['Add 5 seconds', '1:35'],
    ['Remove 5 seconds', '1:25'],
  ])('"%s" changes 1:30 to %s', async (buttonName, expectedCountdown) => {
    await renderTeaTimer(30);

    await pressControl(buttonName);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedCountdown);
  });

  test('is ready after ending early while paused', async () => {
    await renderTeaTimer(30);

    await pressButtons(['Pause', 'End early']);

    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  test('leaves the timer of a finished tea the next day', async () => {
    const { services } = await renderTeaTimer(125);

    await suspendApp(services, DAY_MS);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('allows the screen timeout once the tea is ready', async () => {
    const { services } = await renderTeaTimer(30);

    await pressControl('End early');

    expect(services.device.keepAwakeTags.size).toBe(0);
  });

  test('advances one infusion on a double tap', async () => {
    await renderTeaTimer(125);

    await doublePressControl('Next infusion');

    expect(screen.getByRole('timer')).toHaveTextContent('2:30');
  });

  test('offers no infusion after the last one', async () => {
    await renderTeaTimer(185, { ...GREEN_TEA_RECIPE, infusionIndex: 2 });

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next infusion' })).toBeNull();
  });

  test('offers no further infusion after a lapse', async () => {
    await renderApp({
      path: '/brew/tea/timer',
      seed: (transaction) => seedTeaTimer(transaction, 125),
    });

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next infusion' })).toBeNull();
  });

  test('is cleared on Done', async () => {
    const runtime = await renderTeaTimer(125);

    await pressControl('Done');

    expect(runtime.teaTimerStore.getState().timer).toBeNull();
  });

  test('saves no brew log on Done', async () => {
    const runtime = await renderTeaTimer(125);

    await pressControl('Done');

    expect(readBrewLogs(runtime)).toEqual([]);
  });
});
