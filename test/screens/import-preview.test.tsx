import { fireEvent, screen } from '@testing-library/react-native';

import { buildNotes, renderWithNotes, TWO_CARD_NOTES } from '../actions/import-actions';
import {
  enterText,
  getButton,
  pressButtons,
  pressControl,
  runAndSettle,
  selectRowOption,
} from '../actions/user-actions';
import { seedSet } from '../builders/library-builders';

test('mounts only some rows of a long preview', async () => {
  await renderWithNotes(buildNotes(2000));

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(200);
});

test('captions the cards of one topic once', async () => {
  await renderWithNotes('Front,Back,Topic\nala,wing,Body\npico,beak,Body');

  expect(screen.getAllByRole('heading', { name: 'Body' })).toHaveLength(1);
});

test('offers Auto when the format finds no cards', async () => {
  await renderWithNotes();
  await selectRowOption('Format', 'Numbered list');

  await pressControl('Use Auto');

  expect(getButton('Save 2 cards')).toBeEnabled();
});

test.each([
  ['swaps one card', TWO_CARD_NOTES, ['ala, wing', 'Swap front and back'], 'wing, ala'],
  ['joins two cards', TWO_CARD_NOTES, ['ala, wing', /^Join/], /^nido, nest\sala: wing$/],
  [
    'reverts a join',
    TWO_CARD_NOTES,
    ['ala, wing', /^Join/, /^nido/, 'Undo my changes'],
    'ala, wing',
  ],
  ['splits a card', 'ala – wing, brim', [/^ala/, 'Split in two', /^Split here/], 'ala (2/2), brim'],
  ['swaps a table', 'nido,nest\nala,wing', ['Swap table sides'], 'nest, nido'],
  [
    'joins a numbered list',
    '## Steps\n1. Assess\n2. Plan',
    ['One card for each list'],
    /^Steps, 1\. Assess/,
  ],
  [
    'gives items for a list in a longer outline',
    `## Steps\n1. Assess\n2. Plan\n## Signs\n${'- Fever\n'.repeat(12)}`,
    [],
    /^Item 2, Plan/,
  ],
  ['splits a list into terms', '1. nido - nest\n2. ala - wing', [/^Split into terms/], 'ala, wing'],
  [
    'offers Verses for a poem',
    'The frost lies thick\nThe small birds gather\n\nOne hides a seed',
    ['Use Verses'],
    'Part 2, One hides a seed',
  ],
])('%s', async (_, text, buttonNames, expectedCard) => {
  await renderWithNotes(text);

  await pressButtons(buttonNames);

  expect(getButton(expectedCard)).toBeOnTheScreen();
});

test('switches the header row on', async () => {
  await renderWithNotes('ave,bird\nala,wing');
  await pressControl('Columns');

  await pressControl('First row is a header', 'switch');
  await pressControl('Show cards');

  expect(getButton('Save 1 card')).toBeOnTheScreen();
});

test('takes the front from a chosen column', async () => {
  await renderWithNotes('A1,ave,bird\nA1,ala,wing');
  await pressControl('Columns');

  await runAndSettle(() => fireEvent.press(screen.getAllByRole('radio', { name: 'Topic' })[0]));
  await pressControl('Show cards');

  expect(getButton('ala, wing')).toBeOnTheScreen();
});

test('includes a card once it has an answer', async () => {
  await renderWithNotes(`${TWO_CARD_NOTES}\n\nAntidote?`);
  await pressButtons([/^Antidote/, 'Add an answer']);

  await enterText('Back', 'Digibind');
  await pressControl('Save');

  expect(screen.getByRole('checkbox', { name: 'Include Antidote?' })).toBeChecked();
});

test('makes a card from a skipped line', async () => {
  await renderWithNotes(`${TWO_CARD_NOTES}\n\nWe also saw a beak today.`);
  await pressControl('Make a card from line 4');

  await enterText('Back', 'pico');
  await pressControl('Save');

  expect(getButton('We also saw a beak today., pico')).toBeOnTheScreen();
});

test('shows only the flagged cards on request', async () => {
  await renderWithNotes(`${TWO_CARD_NOTES}\nala – wing`);

  await pressControl('1 to check');

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('excludes the cards already in the set on request', async () => {
  await renderWithNotes(TWO_CARD_NOTES, {
    path: '/import?setId=set-1',
    seed: (transaction) => seedSet(transaction, { cards: [{ front: 'nido', back: 'nest' }] }),
  });

  await pressControl('Leave it out');

  expect(screen.getByRole('checkbox', { name: 'Include nido' })).not.toBeChecked();
});
