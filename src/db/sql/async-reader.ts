import type { SQL } from 'drizzle-orm';

/** Runs queries that scan a whole database off the JavaScript thread. */
export type AsyncReader = { readRows: <Row>(query: SQL) => Promise<Row[]> };
