import { screen } from '@testing-library/react-native';

import { buildNotes, openNotesFile, pasteNotes } from '../actions/import-actions';
import { doublePressControl, pressControl } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

const FIVE_MEGABYTES = 5 * 1024 * 1024;

let services;

beforeEach(async () => {
  ({ services } = await renderApp({ path: '/import' }));
});

test('previews the cards of a file', async () => {
  await openNotesFile(services, 'spanish.csv', 'Front,Back\nnido,nest');

  expect(screen.getByRole('checkbox', { name: 'nido, nest' })).toBeOnTheScreen();
});

test('names the new set after the file', async () => {
  await openNotesFile(services, 'spanish.csv', 'Front,Back\nnido,nest');

  expect(screen.getByRole('button', { name: 'Set name, Spanish' })).toBeOnTheScreen();
});

test('opens one picker on a double tap', async () => {
  await doublePressControl('Open a file');

  expect(services.files.pickFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['a binary file', '%PDF-1.7', /save the file as .txt or .csv/],
  ['a Latin-1 file', Buffer.from('élève,pupil', 'latin1'), /Save it again with UTF-8 encoding/],
  ['an empty file', ' \n', 'That file is empty'],
])('explains the validationFailure of %s', async (_, content, expectedMessage) => {
  await openNotesFile(services, 'notes', content);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('explains a file that cannot be read', async () => {
  services.files.pickFile.mockRejectedValue(new Error('copy failed'));

  await pressControl('Open a file');

  expect(screen.getByText('Couldn’t open that file')).toBeOnTheScreen();
});

test.each([
  [FIVE_MEGABYTES, 1],
  [FIVE_MEGABYTES + 1, 0],
])('reads a file of %i bytes %i times', async (sizeBytes, expectedReadCount) => {
  const file = await openNotesFile(services, 'notes.txt', 'nido – nest', sizeBytes);

  expect(file.readBytes).toHaveBeenCalledTimes(expectedReadCount);
});

test('names the limit for a paste over 5 MB', async () => {
  await pasteNotes('a'.repeat(FIVE_MEGABYTES + 1));

  expect(screen.getByText(/Notes can be up to 5 MB/)).toBeOnTheScreen();
});

test('keeps typed notes after a refusal', async () => {
  await pasteNotes('nido – nest');

  await openNotesFile(services, 'notes.pdf', '%PDF-1.7');
  await pressControl('Close');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('nido – nest');
});

test('names the limit for more than 50,000 cards', async () => {
  await pasteNotes(buildNotes(50_001));

  expect(screen.getByText(/One import can hold up to 50,000 cards/)).toBeOnTheScreen();
});

test('summarizes a paste over 20,000 characters', async () => {
  await pasteNotes('a'.repeat(20_001));

  expect(screen.getByText('20,001 characters, too long to edit here')).toBeOnTheScreen();
});

test('mounts only some rows of a long preview', async () => {
  await pasteNotes(buildNotes(10_000));

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(200);
});

test('keeps typed notes when the user declines to replace them', async () => {
  await pasteNotes('nido – nest');
  await openNotesFile(services, 'notes.txt', 'ala – wing');

  await pressControl('Cancel');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('nido – nest');
});

test('replaces typed notes with a file after confirmation', async () => {
  await pasteNotes('nido – nest');
  await openNotesFile(services, 'notes.txt', 'ala – wing');

  await pressControl('Replace');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('ala – wing');
});

test('returns from the summary to an empty text box', async () => {
  await pasteNotes('a'.repeat(20_001));

  await pressControl('Clear notes');
  await pressControl('Clear');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});

test('asks before leaving unsaved notes', async () => {
  await pasteNotes('nido – nest');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
