import { screen } from '@testing-library/react-native';

import { advanceTime, doublePressControl, enterText, pressControl } from '../actions/user-actions';
import { GREEN_TEA_RECIPE, readBrewLogs, seedTeaTimer } from '../builders/brew-builders';
import { renderApp } from '../support/render-app';

function renderTea(options?) {
  return renderApp({ isPro: true, path: '/brew/tea', ...options });
}

function renderTeaTimer(elapsedSec, recipe?) {
  return renderTea({
    path: '/brew/tea/timer',
    seed: (transaction) => seedTeaTimer(transaction, elapsedSec, recipe),
  });
}

describe('calculator', () => {
  test('shows the temperature of a listed tea in both scales', async () => {
    await renderTea();

    await pressControl('Black, 93 °C · 4:00, 3 g', 'radio');

    expect(screen.getByText('93 °C')).toBeOnTheScreen();
    expect(screen.getByText('or 199 °F')).toBeOnTheScreen();
  });

  test.each([
    ['g_ml', '750'],
    ['oz', '24'],
  ])('fills in a preset volume in %s', async (units, expectedText) => {
    await renderTea({ settings: { units } });

    await pressControl('Teapot', 'radio');

    expect(screen.getByLabelText('Vessel volume')).toHaveDisplayValue(expectedText);
  });

  test('disables Start for a volume past the limit', async () => {
    await renderTea();

    await enterText('Vessel volume', '2001');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('reopens with the last values', async () => {
    await renderTea();
    await pressControl(/^Sencha,/, 'radio');
    await enterText('Vessel volume', '200');

    await pressControl('Back');
    await pressControl('Tea');

    expect(screen.getByLabelText('Leaf: 4.4 g')).toBeOnTheScreen();
  });

  test('schedules one end notification on a double tap of Start', async () => {
    const { services } = await renderTea();

    await doublePressControl('Start');

    expect(services.notifier.scheduled).toMatchObject([
      {
        date: new Date(2027, 2, 1, 9, 2),
        message: { title: 'Your tea is ready', route: '/brew/tea/timer' },
      },
    ]);
  });
});

describe('timer', () => {
  test('plays the cue at the end', async () => {
    const { services } = await renderTeaTimer(115);

    await advanceTime(services, 5000);

    expect(services.audio.playedCueIds).toEqual(['chime']);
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
