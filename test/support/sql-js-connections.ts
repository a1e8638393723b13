import initSqlJs from 'sql.js/dist/sql-wasm.js';

const connections = [];

/** Loads sql.js with a `Database` class that registers each connection for `closeConnections`. */
export async function loadSqlJs() {
  const { Database } = await initSqlJs();

  class RegisteredDatabase extends Database {
    constructor(bytes) {
      super(bytes);
      connections.push(this);
      // A journal file in the emulated file system slows the migrations of a new database.
      if (!bytes) this.run('PRAGMA journal_mode = MEMORY');
    }
  }

  return { Database: RegisteredDatabase };
}

/** sql.js retains the file and the page cache of a connection until it is closed. */
export function closeConnections() {
  connections.splice(0).forEach((connection) => connection.close());
}
