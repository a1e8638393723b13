import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

import { backup } from '@/i18n/en/backup';

import { BACKUP_TABLES, DEVICE_TABLES, TABLE_NAMES } from './backup-tables';
import { createTestTransaction } from '../../../test/support/test-transaction';

/** Settings are exported as one object. The other two describe the database file itself. */
const OTHER_TABLE_NAMES = ['setting_entries', 'data_versions', '__drizzle_migrations'];

const DERIVED_COLUMNS = {
  cards: ['searchText'],
  srsStates: ['setId', 'isSuspended'],
  trashEntries: ['cardCount', 'expiryObservedDate'],
  dayActivities: ['streakLength'],
  trashedCards: ['searchText'],
  trashedSrsStates: ['setId', 'isSuspended'],
};

const EXPORTED_TABLES = Object.values(BACKUP_TABLES).map(({ table }) => table);

function isMediaSchema(schema) {
  const acceptsName = (name) => v.is(schema, name) || v.is(schema, [name]);
  return acceptsName('a.jpg') && !acceptsName('a b');
}

test('every table is either in a backup or deliberately outside it', async () => {
  const { database } = await createTestTransaction();

  const tableNames = database.values(sql`select name from sqlite_master where type = 'table'`);

  expect(tableNames.flat().sort()).toEqual(
    [...[...EXPORTED_TABLES, ...DEVICE_TABLES].map(getTableName), ...OTHER_TABLE_NAMES].sort(),
  );
});

test('every table has a name for error messages', () => {
  expect(Object.keys(backup.records.names).sort()).toEqual([...TABLE_NAMES].sort());
});

describe.each(Object.entries(BACKUP_TABLES))(
  '%s',
  (name, { table, recordSchema, mediaColumns }) => {
    const columns = getTableColumns(table);

    test('has a record field for each column that is not derived', () => {
      const fields = [...Object.keys(recordSchema.entries), ...(DERIVED_COLUMNS[name] ?? [])];

      expect(fields.sort()).toEqual(Object.keys(columns).sort());
    });

    test('lists each column that holds media file names', () => {
      const expectedNames = Object.entries(recordSchema.entries)
        .filter(([, schema]) => isMediaSchema(schema))
        .map(([field]) => columns[field].name);

      expect((mediaColumns ?? []).map((column) => column.name)).toEqual(expectedNames);
    });

    test('follows the tables that it references', () => {
      const earlierTables = EXPORTED_TABLES.slice(0, EXPORTED_TABLES.indexOf(table));

      const laterParents = getTableConfig(table)
        .foreignKeys.map((foreignKey) => foreignKey.reference().foreignTable)
        .filter((parent) => !earlierTables.includes(parent));

      expect(laterParents.map(getTableName)).toEqual([]);
    });
  },
);
