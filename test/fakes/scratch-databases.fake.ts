import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { createSqlJsScratchDatabases } from '../../dev/sql-js-scratch-databases';

export function createFakeScratchDatabases() {
  const { open } = createSqlJsScratchDatabases(initSqlJs);
  const openConnections = new Set();

  return {
    openConnections,
    open: jest.fn(async (writeFile) => {
      const connection = await open(writeFile);
      openConnections.add(connection);
      return {
        selectRows: connection.selectRows,
        close() {
          openConnections.delete(connection);
          return connection.close();
        },
      };
    }),
    deleteAll: () => openConnections.clear(),
  };
}
