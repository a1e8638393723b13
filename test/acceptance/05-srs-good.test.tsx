import { gradeCard } from '../actions/review-actions';
import { pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';
import { findSrsState } from '../support/review-support';

test('schedules a card studied once 1 day ahead with 1 repetition on Good', async () => {
  const { database } = await renderApp({
    path: '/sets/set-1',
    now: Date.parse('2027-03-01T09:00:00Z'),
    isPro: true,
    seed: (transaction) => seedSet(transaction, { cards: buildCards(1) }),
  });
  await pressControl('Study');
  await pressControl('Reveal');
  await pressControl('Close');
  await pressControl(/^SRS/);

  await gradeCard('Good');

  expect(findSrsState(database)).toMatchObject({
    dueAt: Date.parse('2027-03-02T09:00:00Z'),
    reps: 1,
  });
});
