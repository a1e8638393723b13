import { createSoundMix } from '@/db/ambience/sound-mixes';
import { updateBrewLog } from '@/db/brew/brew-logs';
import { insertCards } from '@/db/cards/insert-cards';
import { createFolder, renameFolder } from '@/db/library/folders';
import { createSet, updateSet } from '@/db/library/sets';
import { updateNote } from '@/db/notes/update-note';

import { seedBrewLog } from '../../../test/builders/brew-builders';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { dumpTables } from '../../../test/support/backup-support';
import { createTestTransaction } from '../../../test/support/test-transaction';

const TEXT = 'de\0ne';

let transaction;

beforeEach(async () => {
  transaction = await createTestTransaction();
  seedSet(transaction, { cards: buildCards(1) });
  seedBrewLog(transaction, { id: 'log-1' });
});

test.each([
  ['a new card', () => insertCards(transaction, 'set-1', [{ front: TEXT, back: '' }])],
  ['an edited card', () => updateNote(transaction, 'set-1-card-1', { front: 'a', back: TEXT })],
  ['a new folder', () => createFolder(transaction, TEXT)],
  ['a renamed folder', () => renameFolder(transaction, 'folder-1', TEXT)],
  ['a new set', () => createSet(transaction, 'folder-1', TEXT)],
  ['a renamed set', () => updateSet(transaction, 'set-1', { name: TEXT })],
  ['a sound mix', () => createSoundMix(transaction, TEXT, {})],
  ['a brew note', () => updateBrewLog(transaction, 'log-1', { note: TEXT })],
])('stores a NUL in %s as U+FFFD', (_, writeText) => {
  writeText();

  expect(JSON.stringify(dumpTables(transaction.database))).toContain('de\uFFFDne');
});
