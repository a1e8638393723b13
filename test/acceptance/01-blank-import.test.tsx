import { pasteNotes, readSavedCards } from '../actions/import-actions';
import { pressControl } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

test('saves pasted questions to a new set on a fresh install', async () => {
  const { database } = await renderApp();
  await pressControl(/^Study/);
  await pressControl(/^Import/);

  await pasteNotes('What is 2+2?\n4\n\nCapital of France?\nParis');
  await pressControl('Save 2 cards');

  expect(readSavedCards(database)).toEqual([
    ['What is 2+2?', '4'],
    ['Capital of France?', 'Paris'],
  ]);
});
