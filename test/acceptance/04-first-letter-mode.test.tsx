import { screen } from '@testing-library/react-native';

import { pressControl } from '../actions/user-actions';
import { buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

test('shows "I t b w t W." in first-letter mode', async () => {
  const cards = [{ front: 'John 1:1', back: 'In the beginning was the Word.' }];
  await renderApp(buildStudyDevice('/study/set-1', { cards }));

  await pressControl('Study options');
  await pressControl('First letters', 'switch');
  await pressControl('Close options');

  expect(screen.getByText('I t b w t W.')).toBeOnTheScreen();
});
