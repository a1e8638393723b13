import { screen } from '@testing-library/react-native';

import { pasteNotes, readSavedCards } from '../actions/import-actions';
import { enterText, pressControl, selectRowOption } from '../actions/user-actions';
import { seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

const NOTES = 'nido – nest\nala – wing';

function renderForSet(setOptions) {
  return renderApp({
    path: '/import?setId=set-1',
    seed: (transaction) => seedSet(transaction, setOptions),
  });
}

test('disables Save without cards', async () => {
  await renderApp({ path: '/import' });

  expect(screen.getByRole('button', { name: 'Save cards' })).toBeDisabled();
});

test('does not parse until typing pauses', async () => {
  await renderApp({ path: '/import' });

  await enterText('Notes', NOTES);

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('previews the example from a link', async () => {
  await renderApp({ path: '/import?example=true' });

  expect(screen.getAllByRole('checkbox')).toHaveLength(6);
});

test('previews the example on request', async () => {
  await renderApp({ path: '/import' });

  await pressControl('Try an example');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(/^Garden birds/);
});

test('parses in the selected format', async () => {
  await renderApp({ path: '/import' });
  await pasteNotes('1. Why?\nBecause');

  await selectRowOption('Format', 'Numbered list');

  expect(screen.getByRole('checkbox', { name: /^Item 1/ })).toBeOnTheScreen();
});

test('starts in the default format of the set', async () => {
  await renderForSet({ defaultFormat: 'list' });

  await pasteNotes('1. Why?\nBecause');

  expect(screen.getByRole('checkbox', { name: /^Item 1/ })).toBeOnTheScreen();
});

test('offers Auto when the format finds no cards', async () => {
  await renderForSet({ defaultFormat: 'list' });
  await pasteNotes(NOTES);

  await pressControl('Use Auto');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('offers Verses for a poem', async () => {
  await renderApp({ path: '/import' });
  await pasteNotes('The frost lies thick\nThe small birds gather\n\nOne hides a seed');

  await pressControl('Use Verses');

  expect(screen.getByRole('checkbox', { name: 'Part 2, One hides a seed' })).toBeOnTheScreen();
});

test('explains a skipped line', async () => {
  await renderApp({ path: '/import' });
  await pasteNotes(`${NOTES}\n\npico – ${'a'.repeat(4001)}`);

  await pressControl('1 line skipped');

  expect(screen.getByText('Line 4 · The back is over 4,000 characters')).toBeOnTheScreen();
});

test('keeps a card left out while the notes are edited', async () => {
  const { database } = await renderApp({ path: '/import' });
  await pasteNotes('nido – nest');
  await pressControl('nido, nest', 'checkbox');

  await pasteNotes('ala – wing\nnido – nest');
  await pressControl('Save 1 card');

  expect(readSavedCards(database)).toEqual([['ala', 'wing']]);
});

test('flags a card that is already in the set', async () => {
  await renderForSet({ cards: [{ front: 'nido', back: 'nest' }] });

  await pasteNotes(NOTES);

  expect(screen.getByRole('checkbox', { name: 'nido, nest, already in this set' })).toBeChecked();
});

test('leaves out the cards already in the set on request', async () => {
  await renderForSet({ cards: [{ front: 'nido', back: 'nest' }] });
  await pasteNotes(NOTES);

  await pressControl('Leave it out');

  expect(screen.getByRole('checkbox', { name: /^nido/ })).not.toBeChecked();
});
