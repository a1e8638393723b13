import { screen } from '@testing-library/react-native';

import { focusSessions } from '@/db/schema/timers';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import {
  advanceTime,
  doublePressControl,
  enterText,
  pressControl,
  runAndSettle,
  selectRowOption,
  suspendApp,
} from '../actions/user-actions';
import { seedBook, seedFocusSession, seedReadingSession } from '../builders/timer-builders';
import { renderApp } from '../support/render-app';
import { buildTimerSettings, denyNotifications, PACER_PLAN } from '../support/timer-runtime';

async function startFocus(options?) {
  const runtime = await renderApp(options);
  await pressControl(/^Focus/);
  await doublePressControl('Start');
  return runtime;
}

test('refuses more than 180 minutes with a message', async () => {
  await renderApp({ path: '/focus' });

  await enterText('Minutes', '181');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a whole number of minutes from 1 to 180.',
  );
});

test('counts down from a preset', async () => {
  const { services } = await renderApp({ path: '/focus' });
  await pressControl('50 min', 'radio');
  await pressControl('Start');

  await advanceTime(services, 10 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('49:50');
});

test('moves the end time by 5 minutes', async () => {
  await startFocus();

  await pressControl('+5 min');

  expect(screen.getByText(/^Ends at 9:30/)).toBeOnTheScreen();
});

test('does not count down while paused', async () => {
  const { services } = await startFocus();

  await pressControl('Pause');
  await suspendApp(services, HOUR_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
});

test('saves the elapsed time of a cancelled session', async () => {
  const { database, services } = await startFocus();
  await suspendApp(services, 10 * MINUTE_MS);

  await pressControl('Cancel');
  await doublePressControl('End session');

  expect(database.select().from(focusSessions).all()).toMatchObject([
    { actualSec: 600, completed: false },
  ]);
});

test('opens the setup on the visit after a completion', async () => {
  const { services } = await startFocus();
  await suspendApp(services, HOUR_MS);

  await pressControl('Done');
  await pressControl('Focus, 25 min today');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('offers to save a session that ended on a full disk', async () => {
  const { database, services } = await startFocus();
  services.databaseFile.failWrites();
  await suspendApp(services, HOUR_MS);

  services.databaseFile.allowWrites();
  await doublePressControl('Save session');

  expect(database.select().from(focusSessions).all()).toMatchObject([
    { actualSec: 1500, completed: true },
  ]);
});

describe('with notifications denied', () => {
  test('warns that the end cue may not sound', async () => {
    await startFocus({ configure: denyNotifications });

    expect(screen.getByRole('alert')).toHaveTextContent(/you may not hear it end/);
  });

  test('opens the system settings', async () => {
    const { services } = await startFocus({ configure: denyNotifications });

    await pressControl('Open system settings');

    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a finished round', () => {
  test('names its bird', async () => {
    const { services } = await startFocus();

    await suspendApp(services, HOUR_MS);

    expect(screen.getByText('A blue jay joined you, your first this week.')).toBeOnTheScreen();
  });

  test('offers a break', async () => {
    const { services } = await startFocus();
    await suspendApp(services, HOUR_MS);

    await pressControl('Rest 5 min');

    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });

  test('explains the time that went to the day before', async () => {
    const { services } = await startFocus({ now: new Date(2027, 2, 1, 23, 50).getTime() });

    await suspendApp(services, 25 * MINUTE_MS);

    expect(screen.getByText(/^10 min of this round came before midnight/)).toBeOnTheScreen();
  });
});

describe('options', () => {
  test('runs rounds once they are switched on', async () => {
    const { services } = await renderApp({ path: '/focus-options' });
    await pressControl(/^Work in rounds/, 'switch');
    await pressControl('Back');
    await pressControl('Start');
    await suspendApp(services, HOUR_MS);

    await pressControl('Skip break');

    expect(screen.getByText('Round 2 of 4')).toBeOnTheScreen();
  });

  test('shows the progress toward a daily goal', async () => {
    await renderApp({ path: '/focus-options', seed: seedFocusSession });

    await selectRowOption('Daily goal', '50 min');
    await pressControl('Back');

    expect(screen.getByText('25 of 50 min')).toBeOnTheScreen();
  });

  test('offers a recent label', async () => {
    await renderApp({
      path: '/focus',
      seed: (transaction) => seedFocusSession(transaction, { label: 'Thesis' }),
    });
    await pressControl('Label, None');

    await pressControl('Thesis', 'radio');

    expect(screen.getByRole('button', { name: 'Label, Thesis' })).toBeOnTheScreen();
  });
});

test('corrects a session in the history', async () => {
  await renderApp({ path: '/sessions/focus', seed: seedFocusSession });
  await pressControl(/25 min$/);
  await pressControl('Correct session');

  await enterText('Minutes', '10');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /10 min$/ })).toBeOnTheScreen();
});

describe('Stats', () => {
  function renderStats() {
    return renderApp({
      path: '/stats',
      seed(transaction) {
        seedFocusSession(transaction, { label: 'Thesis' });
        seedReadingSession(transaction);
        seedBook(transaction, { finishedAt: transaction.now });
      },
    });
  }

  test.each(['Monday: 25 min', 'Pages this week: 15', 'Book finished: 1'])(
    'shows "%s"',
    async (expectedLabel) => {
      await renderStats();

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );
});

test('offers to play an ambience that a call paused', async () => {
  const { services } = await startFocus({ settings: buildTimerSettings({ ambienceId: 'rain' }) });
  await runAndSettle(() => services.audio.emitEvent('paused'));

  await pressControl('Play ambience');

  expect(services.audio.playback.mix).toEqual({ rain: 0.5 });
});

describe('on another screen', () => {
  test.each([
    ['/ambience', 1, 'Focus · 24:00'],
    ['/ambience', 26, 'Focus complete'],
    ['/', 26, 'Focus complete, A bird has joined you'],
  ])('%s after %i minutes shows "%s"', async (path, elapsedMin, expectedName) => {
    const { focusStore, services } = await renderApp({ path });
    await runAndSettle(() => focusStore.getState().startFocus(25));

    await suspendApp(services, elapsedMin * MINUTE_MS);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test.each([
    ['Readrunner', 'Paused on page 10'],
    ['Focus', 'Paused · 25:00 left'],
    ['Ambiance', 'Paused · Rain'],
  ])('Home pauses %s while its module is hidden', async (title, expectedStatus) => {
    const runtime = await renderApp({ settings: { enabledModules: ['study'] } });
    await runAndSettle(() => {
      runtime.pacerStore.getState().startPacer(PACER_PLAN);
      runtime.focusStore.getState().startFocus(25);
      runtime.mixerStore.getState().enableSound('rain');
    });

    await pressControl(`Pause ${title}`);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});
