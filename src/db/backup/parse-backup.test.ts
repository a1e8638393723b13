import { parseBackup } from './parse-backup';
import { readBackupFixture } from '../../../test/support/backup-support';

const BACKUP_TEXT = JSON.stringify(readBackupFixture());
const INDENTED_TEXT = JSON.stringify(readBackupFixture(), null, '\t');

function getValidationFailure(content) {
  try {
    parseBackup(Buffer.from(content));
    return null;
  } catch (error) {
    return error.validationFailure;
  }
}

/** Returns the fixture's text with `value` at `path`. */
function buildEditedText(path, value) {
  const backup = readBackupFixture();
  path.slice(0, -1).reduce((parent, key) => parent[key], backup)[path.at(-1)] = value;
  return JSON.stringify(backup);
}

test.each([
  ['a BOM', `\uFEFF${BACKUP_TEXT}`],
  ['other indentation', INDENTED_TEXT],
  ['CRLF line endings', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['an unknown key', buildEditedText(['cards', 0, 'color'], 'red')],
])('reads a copy with %s as the original', (_, text) => {
  expect(parseBackup(Buffer.from(text))).toEqual(readBackupFixture());
});

test.each([
  ['a spreadsheet', 'notJson', 'Front,Back\nCell,Unit of life'],
  ['an RTF document', 'notJson', '{\\rtf1 Notes'],
  ['a backup with a syntax error', 'notJson', BACKUP_TEXT.replace(',', ',,')],
  ['a UTF-16 copy', 'notUtf8', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le')],
  ['an object of another app', 'otherApp', '{"formatVersion":1,"decks":[]}'],
  ['an array', 'otherApp', '[]'],
  ['null', 'otherApp', 'null'],
])('refuses %s as %s', (_, cause, content) => {
  expect(getValidationFailure(content)).toEqual({ cause });
});

test('refuses a backup that ends early, at any byte, as truncated', () => {
  const bytes = Buffer.from(BACKUP_TEXT);

  const causes = Array.from(
    bytes,
    (_, length) => getValidationFailure(bytes.subarray(0, length)).cause,
  );

  expect(new Set(causes)).toEqual(new Set(['truncated']));
});

test('refuses a newer format regardless of its contents', () => {
  expect(getValidationFailure('{"app":"nuthatch","formatVersion":3}')).toEqual({
    cause: 'newerFormat',
    formatVersion: 3,
  });
});

test.each([
  ['missingValue', ['cards'], undefined],
  ['missingValue', ['cards', 1, 'back'], undefined],
  ['wrongType', ['formatVersion'], '1'],
  ['wrongType', ['cards', 1], null],
  ['wrongType', ['cards', 2, 'front'], 7],
  ['wrongType', ['focusSessions', 0, 'completed'], 1],
  ['outOfRange', ['cards', 0, 'id'], '../settings'],
  ['outOfRange', ['cards', 0, 'position'], 0.5],
  ['outOfRange', ['sets', 0, 'flockSize'], 0],
  ['outOfRange', ['sets', 0, 'examDate'], '2027-02-30'],
  ['outOfRange', ['srsStates', 0, 'ease'], 1.29],
  ['outOfRange', ['srsStates', 0, 'dueAt'], 9e15],
  ['outOfRange', ['dayActivities', 0, 'date'], '0001-01-01'],
  ['outOfRange', ['brewLogs', 0, 'brewedAt'], -1],
  ['outOfRange', ['brewLogs', 0, 'methodId'], 'siphon'],
  ['outOfRange', ['brewLogs', 0, 'rating'], 6],
  ['outOfRange', ['soundMixes', 0, 'volumes', 'rain'], 1.5],
  ['outOfRange', ['settings', 'enabledModules'], []],
  ['outOfRange', ['trashedSets', 0, 'flockSize'], 51],
  ['danglingReference', ['sets', 0, 'folderId'], 'unknown'],
  ['danglingReference', ['cards', 2, 'setId'], 'unknown'],
  ['danglingReference', ['srsStates', 0, 'cardId'], 'unknown'],
  ['danglingReference', ['studySessions', 0, 'setId'], 'unknown'],
  ['danglingReference', ['trashedSets', 0, 'folderId'], 'unknown'],
  ['danglingReference', ['trashedCards', 0, 'setId'], 'unknown'],
  ['danglingReference', ['trashedSrsStates', 0, 'cardId'], readBackupFixture().cards[1].id],
  ['duplicateId', ['trashedCards', 0, 'id'], readBackupFixture().cards[1].id],
  ['stageMismatch', ['cards', 0, 'stage'], 'studied'],
  ['stageMismatch', ['cards', 1, 'stage'], 'scheduled'],
  ['stageMismatch', ['trashedCards', 0, 'stage'], 'studied'],
])('reports %s when %j is %j', (cause, path, value) => {
  expect(getValidationFailure(buildEditedText(path, value))).toEqual({ cause, path });
});

test.each([
  ['folders', 'id'],
  ['sets', 'id'],
  ['cards', 'id'],
  ['srsStates', 'cardId'],
  ['studySessions', 'id'],
  ['readingSessions', 'id'],
  ['focusSessions', 'id'],
  ['dayActivities', 'date'],
  ['brewLogs', 'id'],
  ['soundMixes', 'id'],
])('refuses two %s with the same %s', (tableName, field) => {
  const backup = readBackupFixture();
  backup[tableName].unshift(backup[tableName][0]);

  expect(getValidationFailure(JSON.stringify(backup))).toEqual({
    cause: 'duplicateId',
    path: [tableName, 1, field],
  });
});

test.each([1.3, 3])('accepts an ease of %d', (ease) => {
  expect(getValidationFailure(buildEditedText(['srsStates', 0, 'ease'], ease))).toBeNull();
});

test('accepts a front of 2,000 characters', () => {
  expect(getValidationFailure(buildEditedText(['cards', 0, 'front'], 'a'.repeat(2000)))).toBeNull();
});

test('refuses a front of 2,001 characters', () => {
  expect(getValidationFailure(buildEditedText(['cards', 0, 'front'], 'a'.repeat(2001))).cause).toBe(
    'outOfRange',
  );
});

test('accepts the negative count that Undo leaves after a time zone change', () => {
  expect(
    getValidationFailure(buildEditedText(['dayActivities', 0, 'cardsStudied'], -1)),
  ).toBeNull();
});
