import { settingEntries } from '@/db/schema/preferences';

import { readSettings, writeSettings } from './settings';
import { createTestTransaction } from '../../../test/support/test-transaction';

test('reads the last value written for a field', async () => {
  const transaction = await createTestTransaction();

  writeSettings(transaction, { themeId: 'forest' });
  writeSettings(transaction, { themeId: 'coast' });

  expect(readSettings(transaction.database).themeId).toBe('coast');
});

test.each(['"desert"', '{"truncated'])('uses the default for the stored value %s', async (json) => {
  const { database } = await createTestTransaction();
  database.insert(settingEntries).values({ key: 'themeId', json }).run();

  expect(readSettings(database).themeId).toBe('aurora');
});

test('keeps the stored fields of a group that lacks a newer field', async () => {
  const { database } = await createTestTransaction();
  database.insert(settingEntries).values({ key: 'focus', json: '{"plannedMin":50}' }).run();

  expect(readSettings(database).focus).toMatchObject({ plannedMin: 50, cueId: 'chime' });
});
