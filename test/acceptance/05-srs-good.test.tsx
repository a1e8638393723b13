import { buildCards, seedSet } from '../builders';
import { renderApp } from '../render-app';
import { gradeCard } from '../review-actions';
import { findSrsState } from '../review-support';
import { pressControl } from '../user-actions';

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
