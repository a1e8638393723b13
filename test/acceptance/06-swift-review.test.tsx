import { screen } from '@testing-library/react-native';

import { studySessions } from '@/db/schema/activity';

import { buildCards, seedSet } from '../builders';
import { renderApp } from '../render-app';
import { gradeCard } from '../review-actions';
import { pressControl } from '../user-actions';

function seedTwoFolders(transaction) {
  seedSet(transaction, { cards: buildCards(2, { srs: {} }) });
  seedSet(transaction, {
    id: 'set-2',
    name: 'Verbs',
    folderId: 'folder-2',
    folderName: 'French',
    cards: buildCards(1, { srs: {} }),
  });
}

test('opens the 3 due cards of 2 folders from the bolt', async () => {
  await renderApp({ isPro: true, seed: seedTwoFolders });

  await pressControl('Swift Review, 3 cards due in 2 sets');

  expect(screen.getByText('3 cards left')).toBeOnTheScreen();
});

test('records the due cards of 2 folders as one session of 3 cards', async () => {
  const { database } = await renderApp({ isPro: true, seed: seedTwoFolders });
  await pressControl(/^Swift Review/);

  await gradeCard('Good');
  await gradeCard('Good');
  await gradeCard('Good');

  expect(database.select().from(studySessions).all()).toMatchObject([
    { kind: 'srs', setId: null, cardsSeen: 3 },
  ]);
});
