import { updateBrewLog } from './brew-logs';
import { insertCards, updateCardText } from './cards';
import { createFolder, renameFolder } from './folders';
import { readSnapshot } from './read-snapshot';
import { createSet, updateSet } from './sets';
import { createSoundMix } from './sound-mixes';
import { seedBrewLog } from '../../test/brew-builders';
import { buildCards, seedSet } from '../../test/builders';
import { createTestTransaction } from '../../test/test-transaction';

const TEXT = 'de\0ne';

let transaction;

beforeEach(async () => {
  transaction = await createTestTransaction();
  seedSet(transaction, { cards: buildCards(1) });
  seedBrewLog(transaction, { id: 'log-1' });
});

test.each([
  ['a new card', () => insertCards(transaction, 'set-1', [{ front: TEXT, back: '' }])],
  ['an edited card', () => updateCardText(transaction, 'set-1-card-1', { front: 'a', back: TEXT })],
  ['a new folder', () => createFolder(transaction, TEXT)],
  ['a renamed folder', () => renameFolder(transaction, 'folder-1', TEXT)],
  ['a new set', () => createSet(transaction, 'folder-1', TEXT)],
  ['a renamed set', () => updateSet(transaction, 'set-1', { name: TEXT })],
  ['a sound mix', () => createSoundMix(transaction, TEXT, {})],
  ['a brew note', () => updateBrewLog(transaction, 'log-1', { note: TEXT })],
])('stores a NUL in %s as U+FFFD', (_, writeText) => {
  writeText();

  expect(JSON.stringify(readSnapshot(transaction.database))).toContain('de\uFFFDne');
});
