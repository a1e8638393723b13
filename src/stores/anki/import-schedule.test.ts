import { HEART_NOTE, REVIEW_CARD } from '../../../test/builders/anki-builders';
import { importOnFreshDevice, listSrsStates } from '../../../test/support/anki-support';

test('stores a review state with the set and suspension of its card', async () => {
  const { runtime, cards } = await importOnFreshDevice({
    notes: [{ ...HEART_NOTE, cards: [{ ...REVIEW_CARD, queue: -1 }] }],
  });

  expect(listSrsStates(runtime)).toMatchObject([
    {
      cardId: cards[0].id,
      setId: cards[0].setId,
      isSuspended: true,
      dueAt: Date.parse('2027-01-11T09:00:00Z'),
    },
  ]);
});

test('starts every card as new when the schedule is not kept', async () => {
  const { cards } = await importOnFreshDevice(
    { notes: [{ ...HEART_NOTE, cards: [REVIEW_CARD] }] },
    { shouldKeepSchedule: false },
  );

  expect(cards).toMatchObject([{ stage: 'unstudied', masteryLevel: 'new' }]);
});
