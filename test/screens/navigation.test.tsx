import { screen } from '@testing-library/react-native';

import { pressControl } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

test('explains an unknown route', async () => {
  await renderApp({ path: '/unknown' });

  expect(screen.getByRole('heading', { name: 'This page has flown' })).toBeOnTheScreen();
});

test('leads from an unknown route to Home', async () => {
  await renderApp({ path: '/unknown' });

  await pressControl('Go to Home');

  expect(screen).toHavePathname('/');
});
