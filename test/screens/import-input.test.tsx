import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';

import {
  openNotesFile,
  renderImport,
  renderWithNotes,
  TWO_CARD_NOTES,
  waitForPreview,
} from '../actions/import-actions';
import {
  getButton,
  pressButtons,
  pressControl,
  runAndSettle,
  selectRowOption,
} from '../actions/user-actions';
import { buildXlsx } from '../builders/office-builders';
import { createMemoryFile } from '../fakes/files.fake';

test('previews the clipboard', async () => {
  const { services } = await renderImport();
  services.device.readClipboardText.mockResolvedValue(TWO_CARD_NOTES);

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

test('explains how to import the text of a PDF file', async () => {
  const { services } = await renderImport();

  await openNotesFile(services, 'notes.pdf', '%PDF-1.7');

  expect(screen.getByText(/Select the text in your PDF reader/)).toBeOnTheScreen();
});

test('opens the Anki screen for a package', async () => {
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

  expect(screen.getByLabelText('Your notes')).toHaveProp('value', TWO_CARD_NOTES);
});
