import { parseBackupPart } from '@/db/backup/parse-backup';

import { stageContent } from '../../../test/support/backup-runtime';
import { readBackupFixture } from '../../../test/support/backup-support';
import { createTestServices } from '../../../test/support/test-services';

const BACKUP_TEXT = JSON.stringify(readBackupFixture());
const INDENTED_TEXT = JSON.stringify(readBackupFixture(), null, '\t');

/** Resolves to `null` when `content` is a valid backup. */
function getValidationFailure(content) {
  return stageContent(createTestServices(), content).then(
    () => null,
    (error) => error.detail,
  );
}

/** Returns `null` when `bytes` parse. Unlike `toThrow`, it does not format the error's stack. */
function getParseFailureCause(bytes) {
  try {
    parseBackupPart(bytes);
    return null;
  } catch (error) {
    return error.detail.cause;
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
])('accepts a copy with %s', async (_, text) => {
  expect(await getValidationFailure(text)).toBeNull();
});

test.each([
  ['a spreadsheet', 'notJson', 'Front,Back\nCell,Unit of life'],
  ['an RTF document', 'notJson', '{\\rtf1 Notes'],
  ['a backup with a syntax error', 'notJson', BACKUP_TEXT.replace(',', ',,')],
  ['a UTF-16 copy', 'notUtf8', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le')],
  ['an object of another app', 'otherApp', '{"formatVersion":1,"decks":[]}'],
  ['an array', 'otherApp', '[]'],
  ['null', 'otherApp', 'null'],
])('refuses %s as %s', async (_, cause, content) => {
  expect(await getValidationFailure(content)).toEqual({ cause });
});

test('refuses a backup that ends early, at any byte, as truncated', () => {
  const bytes = Buffer.from(BACKUP_TEXT);

  const causes = Array.from(bytes, (_, length) => getParseFailureCause(bytes.subarray(0, length)));

  expect(new Set(causes)).toEqual(new Set(['truncated']));
});

test('refuses a newer format regardless of its contents', async () => {
  expect(await getValidationFailure('{"app":"nuthatch","formatVersion":3}')).toEqual({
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
  ['outOfRange', ['srsStates', 0, 'ease'], 3.01],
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
  ['danglingReference', ['trashedSrsStates', 0, 'cardId'], 'unknown'],
  ['stageMismatch', ['cards', 0, 'stage'], 'studied'],
  ['stageMismatch', ['cards', 1, 'stage'], 'scheduled'],
  ['stageMismatch', ['trashedCards', 0, 'stage'], 'studied'],
])('reports %s when %j is %j', async (cause, path, value) => {
  expect(await getValidationFailure(buildEditedText(path, value))).toEqual({ cause, path });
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
])('refuses two %s with the same %s', async (tableName, field) => {
  const backup = readBackupFixture();
  backup[tableName].unshift(backup[tableName][0]);

  expect(await getValidationFailure(JSON.stringify(backup))).toEqual({
    cause: 'duplicateId',
    path: [tableName, 1, field],
  });
});

describe('among 600 folders', () => {
  function buildTextWithFolders(changesByIndex) {
    const backup = readBackupFixture();
    const addedFolders = Array.from({ length: 600 }, (_, index) => ({
      ...backup.folders[0],
      id: `added-${index}`,
      ...changesByIndex[index],
    }));
    return JSON.stringify({ ...backup, folders: [...addedFolders, ...backup.folders] });
  }

  test.each([
    ['an earlier batch', 'added-3'],
    ['its own batch', 'added-310'],
  ])('names the record that repeats a key of %s', async (_, id) => {
    expect(await getValidationFailure(buildTextWithFolders({ 320: { id } }))).toEqual({
      cause: 'duplicateId',
      path: ['folders', 320, 'id'],
    });
  });

  test('reports a repeated key before a later invalid value', async () => {
    const text = buildTextWithFolders({ 320: { id: 'added-3' }, 321: { name: 7 } });

    expect(await getValidationFailure(text)).toEqual({
      cause: 'duplicateId',
      path: ['folders', 320, 'id'],
    });
  });
});

test.each([
  ['trashedCards', 'id', 'duplicateId', { stage: 'unstudied' }],
  ['trashedSrsStates', 'cardId', 'danglingReference', {}],
])('refuses %s whose %s names a card in the library', async (tableName, field, cause, changes) => {
  const backup = readBackupFixture();
  backup[tableName].push({ ...backup[tableName][0], ...changes, [field]: backup.cards[1].id });

  expect(await getValidationFailure(JSON.stringify(backup))).toEqual({
    cause,
    path: [tableName, 1, field],
  });
});

test.each([1.3, 3])('accepts an ease of %d', async (ease) => {
  expect(await getValidationFailure(buildEditedText(['srsStates', 0, 'ease'], ease))).toBeNull();
});

test('accepts a front of 2,000 characters', async () => {
  expect(
    await getValidationFailure(buildEditedText(['cards', 0, 'front'], 'a'.repeat(2000))),
  ).toBeNull();
});

test('refuses a front of 2,001 characters', async () => {
  expect(
    await getValidationFailure(buildEditedText(['cards', 0, 'front'], 'a'.repeat(2001))),
  ).toMatchObject({ cause: 'outOfRange' });
});

test('accepts the negative count that Undo leaves after a time zone change', async () => {
  expect(
    await getValidationFailure(buildEditedText(['dayActivities', 0, 'cardsStudied'], -1)),
  ).toBeNull();
});
