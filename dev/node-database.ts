import { sql } from 'drizzle-orm';
import type { SQLJsDatabase } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs from 'sql.js';

import journal from '@/db/migrations/meta/_journal.json';

import { wrapSqlJsConnection, type SqlJsDatabase } from './sql-js-database';

/** Creates a migrated in-memory database for Node tools, which cannot import `.sql` files. */
export async function createNodeDatabase(): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  const { database, exportBytes } = wrapSqlJsConnection(new sqlJs.Database());
  migrate(database as SQLJsDatabase, { migrationsFolder: 'src/db/migrations' });
  database.run(sql.raw(`PRAGMA user_version = ${journal.entries.length}`));
  database.run(sql`PRAGMA foreign_keys = ON`);
  return { database, exportBytes };
}
