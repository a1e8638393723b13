import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { pressControl } from '../user-actions';

test('the last enabled module cannot be turned off', async () => {
  await renderApp({ path: '/settings' });
  for (const moduleName of ['Study', 'Readrunner', 'Ambiance', 'Brewed']) {
    await pressControl(moduleName, 'switch');
  }

  await pressControl('Focus', 'switch');

  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Focus');
});
