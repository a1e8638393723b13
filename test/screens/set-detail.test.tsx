import { screen } from '@testing-library/react-native';

import { renderSet } from '../actions/library-actions';
import { pressControl } from '../actions/user-actions';
import { buildCards, KNOWN_CARD, MISSED_CARD } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

test('explains a link to a deleted set', async () => {
  await renderApp({ path: '/sets/deleted' });

  expect(screen.getByText('This page has flown')).toBeOnTheScreen();
});

test.each([
  ['Learn', '/learn/set-1?chunkIndex=0'],
  ['Test', '/practice-exam?setId=set-1'],
  ['By heart', '/memorization/set-1'],
  ['Weak · 2', '/study/selection?setId=set-1&filter=weak'],
])('links the tile "%s" to %s', async (label, expectedHref) => {
  await renderSet({ cards: buildCards(2, MISSED_CARD) });

  await pressControl(label);

  expect(screen).toHavePathnameWithParams(expectedHref);
});

test('lists only the cards of the chosen filter', async () => {
  await renderSet({ cards: [...buildCards(2), { front: 'Question 3', back: '', ...KNOWN_CARD }] });

  await pressControl('Filter: All 3');
  await pressControl('Known, 1 card', 'radio');

  expect(screen.getByText(/^Question/)).toHaveTextContent('Question 3');
});

describe('SRS', () => {
  const DUE_SET = { cards: buildCards(2, { srs: {} }) };

  test('opens the review of the set with Pro', async () => {
    await renderSet(DUE_SET, { isPro: true });

    await pressControl('SRS · 2 due');

    expect(screen).toHavePathnameWithParams('/review?setId=set-1');
  });

  test('opens the Paywall without Pro', async () => {
    await renderSet(DUE_SET);

    await pressControl('SRS, Pro');

    expect(screen).toHavePathnameWithParams('/paywall?reason=review');
  });
});
