import type { Database as SqlJsConnection, SqlJsStatic, SqlValue } from 'sql.js';

import { concatenateChunks } from '@/lib/files/concatenate-chunks';
import type { ScratchDatabases } from '@/services/scratch-database/scratch-databases';

function selectRows<Row>(connection: SqlJsConnection, source: string, values?: SqlValue[]): Row[] {
  const statement = connection.prepare(source, values);
  const rows: Row[] = [];
  while (statement.step()) rows.push(statement.getAsObject() as Row);
  statement.free();
  return rows;
}

/** Keeps each database in memory, for the preview, tests and Node tools. */
export function createSqlJsScratchDatabases(
  loadSqlJs: () => Promise<SqlJsStatic>,
): ScratchDatabases {
  return {
    async open(writeFile) {
      const chunks: Uint8Array[] = [];
      await writeFile((chunk) => chunks.push(chunk));
      const sqlJs = await loadSqlJs();
      const connection = new sqlJs.Database(concatenateChunks(chunks));
      return {
        selectRows: async (source, parameters) => selectRows(connection, source, parameters),
        close: async () => connection.close(),
      };
    },
    deleteAll() {},
  };
}
