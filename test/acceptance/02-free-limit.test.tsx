import { screen } from '@testing-library/react-native';

import { countAllCards } from '@/db/cards/cards';
import { listSetChoices } from '@/db/library/set-choices';

import { buildNotes, pasteNotes } from '../actions/import-actions';
import { pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

const NOTES = buildNotes(10);

let database;

beforeEach(async () => {
  const seed = (transaction) => seedSet(transaction, { cards: buildCards(1995) });
  ({ database } = await renderApp({ path: '/import', seed }));
  await pasteNotes(NOTES);
  await pressControl('Save 10 cards');
});

test('shows the limit message', () => {
  expect(
    screen.getByText(/The free plan holds 2,000 cards. You have 1,995, and this adds 10./),
  ).toBeOnTheScreen();
});

test('keeps the count at 1,995', () => {
  expect(countAllCards(database)).toBe(1995);
});

test('creates no set for the blocked cards', () => {
  expect(listSetChoices(database)).toHaveLength(1);
});

test('keeps the notes when the Paywall is closed', async () => {
  await pressControl('See Pro');

  await pressControl('Close');

  expect(screen.getByLabelText('Your notes')).toHaveProp('value', NOTES);
});

test('completes the save after a purchase', async () => {
  await pressControl('See Pro');

  await pressControl(/^Buy/);

  expect(countAllCards(database)).toBe(2005);
});

test('opens the saved set after a purchase', async () => {
  await pressControl('See Pro');

  await pressControl(/^Buy/);

  expect(screen.getByRole('heading', { name: 'Notes, Mar 1' })).toBeOnTheScreen();
});
