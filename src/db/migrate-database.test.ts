import { sql } from 'drizzle-orm';

import { countAllCards, insertCards } from './cards/cards';
import { migrateDatabase } from './migrate-database';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { createTestTransaction } from '../../test/support/test-transaction';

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
