import type { HasDefault, NotNull } from 'drizzle-orm';
import { integer, type SQLiteBooleanBuilderInitial } from 'drizzle-orm/sqlite-core';

/** Returns a boolean column that defaults to `false`. */
export function createFlagColumn(
  name: string,
): HasDefault<NotNull<SQLiteBooleanBuilderInitial<string>>> {
  return integer(name, { mode: 'boolean' }).notNull().default(false);
}
