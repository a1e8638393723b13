import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';
import { countAllCards, countSetCards } from '@/db/cards/cards';
import { listSetChoices } from '@/db/library/set-choices';

import { buildNotes, openNotesFile, pasteNotes, waitForPreview } from '../actions/import-actions';
import {
  doublePressControl,
  enterText,
  pressButtons,
  pressControl,
  runAndSettle,
  selectRowOption,
} from '../actions/user-actions';
import { seedSet, seedTwoFolders } from '../builders/library-builders';
import { buildXlsx } from '../builders/office-builders';
import { createMemoryFile } from '../fakes/files.fake';
import { renderApp } from '../support/render-app';

const NOTES = 'nido – nest\nala – wing';

function renderImport(options = {}) {
  return renderApp({ path: '/import', ...options });
}

async function renderWithNotes(text = NOTES, options = {}) {
  const runtime = await renderImport(options);
  await pasteNotes(text);
  return runtime;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('input', () => {
  test('previews the clipboard', async () => {
    const { services } = await renderImport();
    services.device.readClipboardText.mockResolvedValue(NOTES);

    await pressControl('Paste');
    await waitForPreview();

    expect(screen.getByRole('radio', { name: '2 cards' })).toBeChecked();
  });

  test('explains an empty clipboard', async () => {
    await renderImport();

    await pressControl('Paste');

    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });

  test('flags nothing in the example', async () => {
    await renderImport();

    await pressControl('Try an example');

    expect(screen.queryByText(/to check|skipped/)).not.toBeOnTheScreen();
  });

  test('previews the chosen sheet of a workbook', async () => {
    const { services } = await renderImport();
    const workbook = buildXlsx([
      { name: 'Squares', rows: '<row><c><v>3</v></c><c><v>9</v></c></row>'.repeat(2) },
      { name: 'Cubes', rows: '<row><c><v>3</v></c><c><v>27</v></c></row>'.repeat(2) },
    ]);
    await openNotesFile(services, 'powers.xlsx', workbook);

    await selectRowOption('Sheet', 'Cubes (2 of 2)');

    expect(getButton('3, 27')).toBeOnTheScreen();
  });

  test('names the way in for a PDF file', async () => {
    const { services } = await renderImport();

    await openNotesFile(services, 'notes.pdf', '%PDF-1.7');

    expect(screen.getByText(/Select the text in your PDF reader/)).toBeOnTheScreen();
  });

  test('hands a package to the Anki screen', async () => {
    const { services } = await renderImport();

    await openNotesFile(services, 'deck.apkg', 'x');

    expect(screen).toHavePathname('/import-anki');
  });

  test('names the limit for a paste over 5 MB', async () => {
    await renderWithNotes('a'.repeat(5 * 1024 * 1024 + 1));

    expect(screen.getByText(/Notes can be up to 5 MB/)).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', 'Save 2 cards'],
    ['Replace', 'Save 1 card'],
    ['Keep both', 'Save 3 cards'],
  ])('answering %s to a share over typed notes leads to %s', async (answer, expectedLabel) => {
    const { services } = await renderWithNotes();
    await runAndSettle(() =>
      services.incomingShares.sendShare({ kind: 'text', text: 'pico – beak' }),
    );

    await pressControl(answer);
    await waitForPreview();

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  test('names the set after a file that launched the app', async () => {
    const file = createMemoryFile('spanish.csv', 'Front,Back\nnido,nest');

    await renderImport({
      configure: ({ incomingShares }) => incomingShares.sendShare({ kind: 'file', file }),
    });

    expect(getButton('Save to, Spanish')).toBeOnTheScreen();
  });

  test.each([
    ['nuthatch://expo-sharing', '/import'],
    ['file:///Inbox/Heart.docx', '/import'],
    ['content://downloads/7', '/import'],
    ['nuthatch://library', 'nuthatch://library'],
  ])('routes %s to %s', (path, expectedPath) => {
    expect(redirectSystemPath({ path })).toBe(expectedPath);
  });

  test('returns from the summary of a long paste to an empty text box', async () => {
    await renderWithNotes('a'.repeat(20_001));

    await pressButtons(['Clear notes', 'Clear']);

    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue('');
  });

  test('keeps the notes after leaving', async () => {
    await renderWithNotes();
    await pressControl('Back');

    await runAndSettle(() => router.navigate('/import'));

    expect(screen.getByLabelText('Your notes')).toHaveProp('value', NOTES);
  });
});

describe('preview', () => {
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
    ['swaps one card', NOTES, ['ala, wing', 'Swap front and back'], 'wing, ala'],
    ['joins two cards', NOTES, ['ala, wing', /^Join/], /^nido, nest\sala: wing$/],
    ['reverts a join', NOTES, ['ala, wing', /^Join/, /^nido/, 'Undo my changes'], 'ala, wing'],
    [
      'splits a card',
      'ala – wing, brim',
      [/^ala/, 'Split in two', /^Split here/],
      'ala (2/2), brim',
    ],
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
    [
      'splits a list into terms',
      '1. nido - nest\n2. ala - wing',
      [/^Split into terms/],
      'ala, wing',
    ],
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
    await renderWithNotes(`${NOTES}\n\nAntidote?`);
    await pressButtons([/^Antidote/, 'Add an answer']);

    await enterText('Back', 'Digibind');
    await pressControl('Save');

    expect(screen.getByRole('checkbox', { name: 'Include Antidote?' })).toBeChecked();
  });

  test('makes a card from a skipped line', async () => {
    await renderWithNotes(`${NOTES}\n\nWe also saw a beak today.`);
    await pressControl('Make a card from line 4');

    await enterText('Back', 'pico');
    await pressControl('Save');

    expect(getButton('We also saw a beak today., pico')).toBeOnTheScreen();
  });

  test('shows only the flagged cards on request', async () => {
    await renderWithNotes(`${NOTES}\nala – wing`);

    await pressControl('1 to check');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test('excludes the cards already in the set on request', async () => {
    await renderWithNotes(NOTES, {
      path: '/import?setId=set-1',
      seed: (transaction) => seedSet(transaction, { cards: [{ front: 'nido', back: 'nest' }] }),
    });

    await pressControl('Leave it out');

    expect(screen.getByRole('checkbox', { name: 'Include nido' })).not.toBeChecked();
  });
});

describe('destination', () => {
  test('opens the saved set under a typed name', async () => {
    await renderWithNotes();
    await pressButtons([/^Save to/, 'Rename']);
    await enterText('Set name', 'Aves');

    await pressButtons(['Done', 'Save 2 cards']);

    expect(screen.getByRole('heading', { name: 'Aves' })).toBeOnTheScreen();
  });

  test('returns to the set that opened it', async () => {
    await renderApp({ path: '/sets/set-1', seed: seedSet });
    await runAndSettle(() => router.navigate('/import?setId=set-1'));
    await pasteNotes(NOTES);

    await pressControl('Save 2 cards');

    expect(router.canGoBack()).toBe(false);
  });

  test('saves into the folder of the link', async () => {
    const { database } = await renderWithNotes(NOTES, {
      path: '/import?folderId=folder-2',
      seed: seedTwoFolders,
    });

    await pressControl('Save 2 cards');

    expect(listSetChoices(database).at(-1)).toMatchObject({
      name: 'Notes, Mar 1',
      folderName: 'French',
    });
  });

  test('switches from an existing set to a new folder', async () => {
    const { database } = await renderWithNotes(NOTES, {
      path: '/import?setId=set-1',
      seed: seedSet,
    });
    await pressControl(/^Save to/);
    await pressControl('New set', 'radio');
    await pressButtons(['Folder', 'New folder']);
    await enterText('Folder name', 'Spanish');

    await pressButtons(['Create', 'Save 2 cards']);

    expect(listSetChoices(database).at(-1)).toMatchObject({ folderName: 'Spanish' });
  });

  test('saves into a chosen existing set', async () => {
    const { database } = await renderWithNotes(NOTES, { seed: seedTwoFolders });
    await pressControl(/^Save to/);
    await pressControl('Verbs, French', 'radio');

    await pressControl('Save 2 cards');

    expect(countSetCards(database, 'set-2')).toBe(2);
  });

  test('saves once on a double tap', async () => {
    const { database } = await renderWithNotes();

    await doublePressControl('Save 2 cards');

    expect(countAllCards(database)).toBe(2);
  });

  test('explains a link to a deleted set', async () => {
    await renderImport({ path: '/import?setId=missing' });

    expect(screen.getByText('This page has flown')).toBeOnTheScreen();
  });
});
