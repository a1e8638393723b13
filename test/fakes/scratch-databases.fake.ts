import { createSqlJsScratchDatabases } from '../../dev/sql-js-scratch-databases';
import { loadSqlJs } from '../support/sql-js-connections';

export function createFakeScratchDatabases() {
  const { open } = createSqlJsScratchDatabases(loadSqlJs);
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
