import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { gradeCard } from '../actions/review-actions';
import { advanceTime, pressControl, suspendApp } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

/** Renders Home for a Pro user with 2 cards that fall due after `delayMs`. */
function renderHome(delayMs) {
  return renderApp({
    isPro: true,
    seed: (transaction) =>
      seedSet(transaction, {
        cards: buildCards(2, { srs: { dueAt: transaction.now + delayMs } }),
      }),
  });
}

test('shows the next due time when nothing is due', async () => {
  await renderHome(10 * MINUTE_MS);

  expect(screen.getByText('Next review today at 9:10 AM')).toBeOnTheScreen();
});

test('says that cards join once studied', async () => {
  await renderApp({ isPro: true });

  expect(screen.getByText('Cards join once you study them')).toBeOnTheScreen();
});

test('updates the due count as time passes', async () => {
  const { services } = await renderHome(MINUTE_MS);

  await advanceTime(services, MINUTE_MS);

  expect(screen.getByText('2 cards due')).toBeOnTheScreen();
});

test('updates the due count on resume', async () => {
  const { services } = await renderHome(DAY_MS);

  await suspendApp(services, DAY_MS);

  expect(screen.getByText('2 cards due')).toBeOnTheScreen();
});

test('updates the due count after a review', async () => {
  await renderHome(0);
  await pressControl(/^Swift Review/);

  await gradeCard('Good');
  await pressControl('Close');

  expect(screen.getByText('1 card due')).toBeOnTheScreen();
});

test('replaces the due count with a lock after a lapse', async () => {
  const { services } = await renderHome(0);
  services.billing.setOwnership(false);

  await suspendApp(services, MINUTE_MS);

  expect(
    screen.getByRole('button', { name: 'Swift Review, Review just before you forget, Pro' }),
  ).toBeOnTheScreen();
});
