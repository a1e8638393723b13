import { screen } from '@testing-library/react-native';

import { pressControl } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

test('tapping Brewed opens the Paywall for a free user', async () => {
  await renderApp();

  await pressControl(/^Brewed/);

  expect(screen.getByRole('heading', { name: 'Nuthatch Pro' })).toBeOnTheScreen();
});

test('a sandbox purchase continues to Brewed', async () => {
  await renderApp();
  await pressControl(/^Brewed/);

  await pressControl('Buy for $19.99');

  expect(screen.getByRole('heading', { name: 'Brewed' })).toBeOnTheScreen();
});

test.each([
  '/brew',
  '/brew/v60',
  '/brew/timer',
  '/brew/finished/log-1',
  '/brew/log',
  '/brew/log/log-1',
  '/brew/tea',
  '/brew/tea/timer',
  '/brew/guides',
  '/brew/guides/grind',
])('a deep link to %s opens the Paywall for a free user', async (path) => {
  await renderApp({ path });

  expect(screen.getByRole('heading', { name: 'Nuthatch Pro' })).toBeOnTheScreen();
});

test('a sandbox purchase continues to the deep link', async () => {
  await renderApp({ path: '/brew/chemex' });

  await pressControl('Buy for $19.99');

  expect(screen.getByRole('heading', { name: 'Chemex' })).toBeOnTheScreen();
});
