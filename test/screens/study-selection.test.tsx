import { screen } from '@testing-library/react-native';

import { fireButtonEvent, pressControl } from '../actions/user-actions';
import { buildCards, MISSED_CARD, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function renderSelection(query) {
  function seed(transaction) {
    seedSet(transaction, { cards: [...buildCards(1, MISSED_CARD), ...buildCards(2)] });
    seedSet(transaction, {
      id: 'set-2',
      shouldSwapSides: true,
      cards: [{ front: 'owl', back: 'búho', ...MISSED_CARD }],
    });
  }
  return renderApp({ path: `/study/selection?${query}`, seed });
}

test.each([
  ['folderId=folder-1&filter=weak', 'Weak cards · Card 1 of 2'],
  ['setId=set-1&cardIds=set-1-card-3,deleted', 'Missed cards · Card 1 of 1'],
  ['setId=set-1&filter=starred', 'Nothing to study here'],
])('opens %s on "%s"', async (query, expectedText) => {
  await renderSelection(query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('swaps only the cards of the set that has Swap on', async () => {
  await renderSelection('folderId=folder-1&filter=weak');

  await fireButtonEvent('Question 1', 'accessibilityAction');
  await pressControl('Next');

  expect(screen.getByText('búho')).toBeOnTheScreen();
});
