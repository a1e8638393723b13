import { screen } from '@testing-library/react-native';

import { dragSlider, pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

beforeEach(async () => {
  await renderApp({
    path: '/sets/set-1',
    seed: (transaction) => seedSet(transaction, { cards: buildCards(45), flockSize: 10 }),
  });
  await dragSlider('Flock size', 20);
});

test('shows "3 flocks" for 45 cards with the slider at 20', () => {
  expect(screen.getByText('3 flocks')).toBeOnTheScreen();
});

test('studies 5 cards in the last chunk', async () => {
  await pressControl('Flock 3, cards 41 to 45', 'radio');
  await pressControl('Study flock 3');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ max: 5 });
});
