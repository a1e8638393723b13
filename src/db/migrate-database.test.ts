import { sql } from 'drizzle-orm';

import { countAllCards } from './cards/cards';
import { insertCards } from './cards/insert-cards';
import { migrateDatabase } from './migrate-database';
import migrations from './migrations/migrations';
import { readSettings, writeSettings } from './settings/settings';
import { moveCardsToTrash } from './trash/move-to-trash';
import { createNodeDatabase } from '../../dev/node-database';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { restoreFromTrash } from '../../test/support/stepped-writes';
import { createTestServices } from '../../test/support/test-services';
import { createTestTransaction } from '../../test/support/test-transaction';

function listDefinitions(database) {
  return database
    .all(sql`select sql from sqlite_master where name not like '%drizzle%' order by name`)
    .map((row) => row.sql?.replace(/\s+/g, ''));
}

test('gives a new database the schema that all migrations give', async () => {
  const { database: migratedDatabase } = await createNodeDatabase();

  const { database } = await createTestTransaction();

  expect(listDefinitions(database)).toEqual(listDefinitions(migratedDatabase));
});

test('enables foreign keys', async () => {
  const transaction = await createTestTransaction();

  expect(() => insertCards(transaction, 'missing-set', buildCards(1))).toThrow('FOREIGN KEY');
});

test('keeps the data when the process was killed before recording the schema version', async () => {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards: buildCards(3) });
  transaction.database.run(sql`PRAGMA user_version = 0`);

  await migrateDatabase(transaction.database);

  expect(countAllCards(transaction.database)).toBe(3);
});

describe('a later migration that rebuilds a parent table and adds a card column', () => {
  const STATEMENTS = [
    'create table new_folders (id text primary key, name text, sort_index integer, created_at integer)',
    'insert into new_folders select * from folders',
    'drop table folders',
    'alter table new_folders rename to folders',
    `alter table cards add color text default 'red' not null`,
    `alter table trashed_cards add color text default 'red' not null`,
  ];
  let transaction;
  let trashEntry;

  beforeEach(async () => {
    transaction = await createTestTransaction();
    seedSet(transaction, { cards: buildCards(3) });
    trashEntry = moveCardsToTrash(transaction, ['set-1-card-1']);
    writeSettings(transaction, { themeId: 'coast' });
    jest.replaceProperty(migrations.journal, 'entries', [
      ...migrations.journal.entries,
      { idx: 99, when: Date.UTC(2100, 0, 1), breakpoints: true },
    ]);
    jest.replaceProperty(migrations, 'migrations', {
      ...migrations.migrations,
      m0099: STATEMENTS.join('--> statement-breakpoint'),
    });

    await migrateDatabase(transaction.database);
  });

  afterEach(() => jest.restoreAllMocks());

  test('also runs on a new database', async () => {
    const database = await createTestServices().databaseFile.open();

    await migrateDatabase(database);

    expect(database.all(sql`select color from cards`)).toEqual([]);
  });

  test('keeps the child rows', () => {
    expect(countAllCards(transaction.database)).toBe(2);
  });

  test('keeps a trash entry restorable', () => {
    restoreFromTrash(transaction, trashEntry.id);

    expect(countAllCards(transaction.database)).toBe(3);
  });

  test('keeps the settings', () => {
    expect(readSettings(transaction.database).themeId).toBe('coast');
  });
});
