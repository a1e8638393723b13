import { screen } from '@testing-library/react-native';

import { enterText, pressControl, selectRowOption } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

test('350 ml of a tea with 1 g per 100 ml needs 3.5 g', async () => {
  await renderApp({ isPro: true, path: '/brew' });
  await pressControl('Tea');

  await selectRowOption('Tea type', 'Herbal');
  await enterText('Vessel volume', '350');

  expect(screen.getByLabelText('Leaf: 3.5 g')).toBeOnTheScreen();
});
