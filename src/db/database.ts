import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** The first parameter of every write function. Read functions take a `Database`. */
export type Transaction = {
  database: Database;
  now: number;
  isPro: boolean;
  generateId: () => string;
};
