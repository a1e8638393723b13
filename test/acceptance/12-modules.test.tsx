import { screen } from '@testing-library/react-native';

import { pressControl } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

test('the last enabled module cannot be turned off', async () => {
  await renderApp({ path: '/settings' });
  for (const moduleName of ['Study', 'Readrunner', 'Ambiance', 'Brewed']) {
    await pressControl(moduleName, 'switch');
  }

  await pressControl('Focus', 'switch');

  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Focus');
});
