import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { advanceTime, suspendApp } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

test.each([
  [9, 'Good morning'],
  [14, 'Good afternoon'],
  [21, 'Good evening'],
])('greets the user at %i:00 with "%s"', async (hour, expectedGreeting) => {
  await renderApp({ now: new Date(2027, 2, 1, hour).getTime() });

  expect(screen.getByRole('heading', { name: expectedGreeting })).toBeOnTheScreen();
});

test('updates the date at midnight', async () => {
  const { services } = await renderApp({ now: new Date(2027, 2, 1, 23, 59).getTime() });

  await advanceTime(services, MINUTE_MS);

  expect(screen.getByText('Tuesday, March 2')).toBeOnTheScreen();
});

test('updates the date on resume', async () => {
  const { services } = await renderApp();

  await suspendApp(services, 2 * DAY_MS);

  expect(screen.getByText('Wednesday, March 3')).toBeOnTheScreen();
});

test('omits the tile of a disabled module', async () => {
  await renderApp({ settings: { enabledModules: ['study'] } });

  expect(screen.queryByRole('button', { name: /^Focus/ })).not.toBeOnTheScreen();
});
