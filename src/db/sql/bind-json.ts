import { sql, type SQL } from 'drizzle-orm';

/** Binds a large `value` as JSON text. A driver copies bytes, but transcodes a string. */
export function bindJson(value: unknown): SQL {
  return sql`cast(${new TextEncoder().encode(JSON.stringify(value))} as text)`;
}
