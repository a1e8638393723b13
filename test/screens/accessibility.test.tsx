import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findSet } from '@/db/library/sets';

import { enterText, runAndSettle } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

test.each([
  ['increment', 21],
  ['decrement', 19],
])('saves the slider value after the %s action', async (actionName, expectedSize) => {
  const { database } = await renderApp({
    path: '/sets/set-1',
    seed: (transaction) => seedSet(transaction, { cards: buildCards(45) }),
  });
  const slider = screen.getByRole('adjustable', { name: 'Flock size' });

  await runAndSettle(() =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
  );

  expect(findSet(database, 'set-1').flockSize).toBe(expectedSize);
});

test('announces a field error', async () => {
  await renderApp({ path: '/pacer' });

  await enterText(/^Minutes/, '45');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter 0.5 to 30 minutes.',
  );
});
