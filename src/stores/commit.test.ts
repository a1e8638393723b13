import { countAllCards } from '@/db/cards/cards';
import { insertCards } from '@/db/cards/insert-cards';
import { createFolder, listFolders } from '@/db/library/folders';
import { createSet } from '@/db/library/sets';

import { buildCards } from '../../test/builders/library-builders';
import { startTestRuntime } from '../../test/support/test-runtime';

function importCards(runtime, cardCount) {
  return runtime.commit((transaction) => {
    const setId = createSet(transaction, createFolder(transaction, 'Biology'), 'Cells');
    insertCards(transaction, setId, buildCards(cardCount));
  });
}

test('increments the revision after a commit', async () => {
  const runtime = await startTestRuntime();

  importCards(runtime, 1);

  expect(runtime.revisionStore.getState().revision).toBe(1);
});

test('rolls back earlier statements when a write fails', async () => {
  const runtime = await startTestRuntime();
  runtime.services.databaseFile.failWrites(/^insert into "cards"/);

  importCards(runtime, 1);

  expect(listFolders(runtime.database)).toEqual([]);
});

test('shows an error toast when a write fails', async () => {
  const runtime = await startTestRuntime();
  runtime.services.databaseFile.failWrites();

  importCards(runtime, 1);

  expect(runtime.toastStore.getState().toast).toEqual({
    message: 'Couldn’t save. Free up some storage and try again.',
    tone: 'error',
  });
});

test('allows exactly 2,000 cards without Pro', async () => {
  const runtime = await startTestRuntime();

  importCards(runtime, 2000);

  expect(countAllCards(runtime.database)).toBe(2000);
});

test('reports the card limit at 2,001 cards without Pro', async () => {
  const runtime = await startTestRuntime();

  expect(importCards(runtime, 2001)).toEqual({ isCommitted: false, cause: 'cardLimit' });
});

test('allows 2,001 cards with Pro', async () => {
  const runtime = await startTestRuntime({ isPro: true });

  importCards(runtime, 2001);

  expect(countAllCards(runtime.database)).toBe(2001);
});
