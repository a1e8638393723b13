import { describeBackupFailure } from './describe-backup-failure';

test.each([
  ['wrongType', ['cards', 1233, 'front'], 'Card 1,234 has the wrong type of value in “front”.'],
  ['missingValue', ['sets'], 'The backup is missing its “sets”.'],
  [
    'outOfRange',
    ['settings', 'enabledModules', 0],
    'The backup has a value in “enabledModules” that is out of range.',
  ],
  [
    'missingValue',
    ['trashEntries', 0, 'contents', 'cards'],
    'Recently deleted item 1 is missing its “cards”.',
  ],
  ['duplicateId', ['trashedCards', 2, 'id'], 'Deleted card 3 repeats the “id” of an earlier one.'],
])('locates %s at %j', (cause, path, expectedMessage) => {
  expect(describeBackupFailure({ cause, path })).toBe(expectedMessage);
});

test('names the size limit', () => {
  expect(describeBackupFailure({ cause: 'fileTooLarge' })).toBe(
    'This file is over the 100 MB limit for a backup.',
  );
});

test('names the version of a newer format', () => {
  expect(describeBackupFailure({ cause: 'newerFormat', formatVersion: 2 })).toBe(
    'This backup is in format 2, from a newer Nuthatch. Update the app to restore it.',
  );
});
