import type { Transaction } from '@/db/database';
import { writeSettings } from '@/db/settings/settings';
import { prepareInsert } from '@/db/sql/prepare-insert';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';

import type { Backup } from './backup-schema';
import {
  BACKUP_TABLES,
  TABLE_NAMES,
  type BackupRecord,
  type BackupTable,
  type TableName,
} from './backup-tables';

function addDerivedColumns(backup: Backup): Record<TableName, BackupRecord[]> {
  const cardsById = new Map(
    [...backup.cards, ...backup.trashedCards].map((card) => [card.id, card]),
  );
  const addSearchText = (card: Backup['cards'][number]): BackupRecord => ({
    ...card,
    searchText: buildCardSearchText(card),
  });
  const addCardColumns = (srsState: Backup['srsStates'][number]): BackupRecord => {
    const card = cardsById.get(srsState.cardId);
    return { ...srsState, setId: card?.setId, isSuspended: card?.isSuspended };
  };
  return {
    ...backup,
    cards: backup.cards.map(addSearchText),
    trashedCards: backup.trashedCards.map(addSearchText),
    srsStates: backup.srsStates.map(addCardColumns),
    trashedSrsStates: backup.trashedSrsStates.map(addCardColumns),
  };
}

/** Replaces everything but running timers with `backup`. The free card limit does not apply. */
export function replaceAllData(transaction: Transaction, backup: Backup): void {
  const { database } = transaction;
  for (const { table } of Object.values(BACKUP_TABLES).reverse()) database.delete(table).run();

  const rows = addDerivedColumns(backup);
  for (const tableName of TABLE_NAMES) {
    const { table }: BackupTable = BACKUP_TABLES[tableName];
    rows[tableName].forEach(prepareInsert(database, table));
  }
  writeSettings(transaction, backup.settings);
}
