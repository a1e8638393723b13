import { screen } from '@testing-library/react-native';

import { studySessions } from '@/db/schema/study';

import { gradeCard } from '../actions/review-actions';
import { pressControl } from '../actions/user-actions';
import { buildCards, seedTwoFolders } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function seedDueCards(transaction) {
  seedTwoFolders(transaction, {
    biologyCards: buildCards(2, { srs: {} }),
    frenchCards: buildCards(1, { srs: {} }),
  });
}

test('opens the 3 due cards of 2 folders from the Swift Review button', async () => {
  await renderApp({ isPro: true, seed: seedDueCards });

  await pressControl('Swift Review, 3 cards due in 2 sets');

  expect(screen.getByText('3 cards left')).toBeOnTheScreen();
});

test('records the due cards of 2 folders as one session of 3 cards', async () => {
  const { database } = await renderApp({ isPro: true, seed: seedDueCards });
  await pressControl(/^Swift Review/);

  await gradeCard('Good');
  await gradeCard('Good');
  await gradeCard('Good');

  expect(database.select().from(studySessions).all()).toMatchObject([
    { kind: 'srs', setId: null, cardsSeen: 3 },
  ]);
});
