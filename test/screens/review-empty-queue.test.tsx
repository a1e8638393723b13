import { screen } from '@testing-library/react-native';

import { incrementDayCounts } from '@/db/stats/day-activities';
import { DAY_MS } from '@/lib/time/units';

import { renderReview } from '../actions/review-actions';
import { pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { TEST_START_TIME } from '../fakes/clock.fake';
import { renderApp } from '../support/render-app';

const scheduledCards = buildCards(1, {
  srs: { state: 'review', dueAt: TEST_START_TIME + DAY_MS },
});

test('shows the next due time', async () => {
  await renderReview(scheduledCards);

  expect(screen.getByText('Next review tomorrow at 9:00 AM')).toBeOnTheScreen();
});

test('shows how many cards are pending', async () => {
  await renderApp({
    path: '/review',
    isPro: true,
    seed(transaction) {
      seedSet(transaction, { cards: buildCards(7, { stage: 'studied' }) });
      incrementDayCounts(transaction, '2027-03-01', { newCardCount: 20 });
    },
  });

  expect(screen.getByText('7 new cards are waiting')).toBeOnTheScreen();
});

describe('in a set whose new cards wait for another set', () => {
  function renderPendingSet() {
    return renderReview([], {
      path: '/review?setId=set-1',
      seed(transaction) {
        seedSet(transaction, { cards: buildCards(3, { stage: 'studied' }) });
        seedSet(transaction, { id: 'set-2', cards: buildCards(20, { srs: { dueAt: 0 } }) });
      },
    });
  }

  test('names the reason', async () => {
    await renderPendingSet();

    expect(screen.getByText(/^New cards in other sets hold your limit of 20/)).toBeOnTheScreen();
  });

  test('adds its cards on request', async () => {
    await renderPendingSet();

    await pressControl('Add more now');

    expect(screen.getByText('3 cards left')).toBeOnTheScreen();
  });
});

test('leads to the calendar', async () => {
  await renderReview(scheduledCards);

  await pressControl('Review calendar');

  expect(screen).toHavePathname('/review/calendar');
});

test('explains that cards join once studied', async () => {
  await renderReview(buildCards(2));

  expect(screen.getByText(/^Cards join review once you’ve studied them/)).toBeOnTheScreen();
});

test('leads from an unstudied set to its study session', async () => {
  await renderReview(buildCards(2), { path: '/review?setId=set-1' });

  await pressControl('Study this set');

  expect(screen).toHavePathname('/study/set-1');
});
