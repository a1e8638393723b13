import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { renderReview } from '../actions/review-actions';
import { pressControl, suspendApp } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { TEST_START_TIME } from '../fakes/clock.fake';
import { renderApp } from '../support/render-app';

function renderCalendar() {
  return renderApp({
    path: '/review/calendar',
    isPro: true,
    seed(transaction) {
      const { now } = transaction;
      seedSet(transaction, { cards: buildCards(2, { srs: { dueAt: now - 3 * DAY_MS } }) });
      seedSet(transaction, {
        id: 'set-2',
        name: 'Genetics',
        cards: buildCards(3, { srs: { dueAt: now + 4 * DAY_MS } }),
      });
      seedSet(transaction, {
        id: 'set-3',
        name: 'Enzymes',
        cards: buildCards(1, { srs: { dueAt: now + 35 * DAY_MS } }),
      });
    },
  });
}

test('shows overdue cards on today', async () => {
  await renderCalendar();

  expect(screen.getByRole('radio', { name: 'Mar 1, 2 cards due' })).toBeChecked();
});

test('selects the new current day after a date change', async () => {
  const { services } = await renderCalendar();

  await suspendApp(services, DAY_MS);

  expect(screen.getByRole('radio', { name: 'Mar 2, 2 cards due' })).toBeChecked();
});

test('lists the sets of the selected day', async () => {
  await renderCalendar();

  await pressControl('Mar 5, 3 cards due', 'radio');

  expect(screen.getByRole('button', { name: 'Genetics, Biology, 3 due' })).toBeOnTheScreen();
});

test('explains a day without reviews', async () => {
  await renderCalendar();

  await pressControl('Mar 6, Nothing due', 'radio');

  expect(screen.getByText('No reviews are planned for this day.')).toBeOnTheScreen();
});

test('shows the counts of the next month', async () => {
  await renderCalendar();

  await pressControl('Next month');

  expect(screen.getByRole('radio', { name: 'Apr 5, 1 card due' })).toBeOnTheScreen();
});

test('opens a listed set', async () => {
  await renderCalendar();

  await pressControl(/^Cell structure/);

  expect(screen).toHavePathname('/sets/set-1');
});

test('starts the review of the due cards', async () => {
  await renderCalendar();

  await pressControl('Review 2 cards now');

  expect(screen.getByText('2 cards left')).toBeOnTheScreen();
});

test('does not call a card due that is due later today', async () => {
  const cards = buildCards(2, { srs: { dueAt: TEST_START_TIME + MINUTE_MS } });

  await renderReview(cards, { path: '/review/calendar' });

  expect(
    screen.getByRole('button', { name: 'Cell structure, Biology, 2 later today' }),
  ).toBeOnTheScreen();
});
