import type { Database } from '@/db/database';

/**
 * Returns a getter that calls `prepareStatement` once per database. Use it for a statement that
 * runs for each answer or list row: drizzle takes longer to build one than SQLite takes to run it.
 */
export function prepareOnce<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
