import { screen } from '@testing-library/react-native';

import { focusSessions } from '@/db/schema/timers';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import {
  advanceTime,
  doublePressControl,
  enterText,
  pressControl,
  suspendApp,
} from '../actions/user-actions';
import { renderApp } from '../support/render-app';
import { denyNotifications } from '../support/timer-runtime';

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

test('disables Start for more than 180 minutes', async () => {
  await renderApp({ path: '/focus' });

  await enterText('Minutes', '181');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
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

test('shows the completion screen on return after the end', async () => {
  const { services } = await startFocus();

  await suspendApp(services, HOUR_MS);

  expect(screen.getByRole('heading', { name: 'Focus complete' })).toBeOnTheScreen();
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
  test('still runs', async () => {
    const { services } = await startFocus({ configure: denyNotifications });

    await advanceTime(services, 10 * SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('24:50');
  });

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
