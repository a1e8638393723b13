import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { AsyncReader } from '@/db/sql/async-reader';
import { MEDIA_FILE_NAME } from '@/lib/media/media-file-name';

import { BACKUP_TABLES, type BackupTable } from './backup-tables';

function selectFileNames(column: SQLiteColumn): SQL {
  return column.dataType === 'json'
    ? sql`select value as name from ${column.table}, json_each(iif(json_valid(${column}), ${column}, '[]'))
        where ${column} != '[]'`
    : sql`select ${column} as name from ${column.table}`;
}

/** Returns the media file names that any row refers to, one per line. */
export async function readMediaList({ readRows }: AsyncReader): Promise<string> {
  const selections = Object.values<BackupTable>(BACKUP_TABLES).flatMap(({ mediaColumns = [] }) =>
    mediaColumns.map(selectFileNames),
  );
  // One statement reads one snapshot, so it cannot miss a card that moves to or from the trash.
  const [row] = await readRows<{ mediaList: string | null }>(
    sql`select group_concat(name, char(10)) as mediaList from (${sql.join(selections, sql` union `)})`,
  );
  return row?.mediaList ?? '';
}

export function parseMediaList(mediaList: string): string[] {
  return mediaList.split('\n').filter((fileName) => MEDIA_FILE_NAME.test(fileName));
}
