import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database, Transaction } from '@/db/database';
import { dayActivities, focusSessions, readingSessions, studySessions } from '@/db/schema/activity';
import { brewLogs } from '@/db/schema/brew';
import { cards, folders, sets, srsStates } from '@/db/schema/library';
import { settingEntries, soundMixes } from '@/db/schema/preferences';
import { trashEntries } from '@/db/schema/trash';
import { writeSettings } from '@/db/settings/settings';
import { prepareInsert } from '@/db/sql/prepare-insert';
import type { Backup } from '@/lib/backup/backup-schema';
import type { LibraryRecords } from '@/lib/backup/library-schema';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';

import { BACKUP_TABLES } from './backup-tables';

function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  const insertRow = prepareInsert(database, table);
  for (const row of rows) insertRow(row);
}

function insertLibrary(database: Database, library: LibraryRecords): void {
  insertRows(database, folders, library.folders);
  insertRows(database, sets, library.sets);

  const insertCard = prepareInsert(database, cards);
  for (const card of library.cards) insertCard({ ...card, searchText: buildCardSearchText(card) });

  const insertSrsState = prepareInsert(database, srsStates);
  const setIdsByCardId = new Map(library.cards.map(({ id, setId }) => [id, setId]));
  for (const srsState of library.srsStates) {
    const setId = setIdsByCardId.get(srsState.cardId);
    if (setId === undefined) throw new Error(`No card has the cardId "${srsState.cardId}"`);
    insertSrsState({ ...srsState, setId });
  }
}

/** Replaces everything but running timers with `backup`. The free card limit does not apply. */
export function replaceAllData(transaction: Transaction, backup: Backup): void {
  const { database } = transaction;
  for (const table of Object.values(BACKUP_TABLES)) database.delete(table).run();
  database.delete(settingEntries).run();

  insertLibrary(database, backup);
  insertRows(
    database,
    trashEntries,
    backup.trashEntries.map((entry) => ({ ...entry, cardCount: entry.contents.cards.length })),
  );
  insertRows(database, studySessions, backup.studySessions);
  insertRows(database, readingSessions, backup.readingSessions);
  insertRows(database, focusSessions, backup.focusSessions);
  insertRows(database, dayActivities, backup.dayActivities);
  insertRows(database, brewLogs, backup.brewLogs);
  insertRows(database, soundMixes, backup.soundMixes);
  writeSettings(transaction, backup.settings);
}
