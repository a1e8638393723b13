import { eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { customTeas, type CustomTea } from '@/db/schema/brew';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';

export function listCustomTeas(database: Database): CustomTea[] {
  return database
    .select()
    .from(customTeas)
    .orderBy(sql`${customTeas.name} collate nocase`)
    .all();
}

/** Updates the tea `id`, or inserts a new one without it. Returns the identifier. */
export function saveCustomTea(
  { database, generateId }: Transaction,
  tea: Omit<CustomTea, 'id'>,
  id: string = generateId(),
): string {
  const values = { ...tea, id, name: replaceNulCharacters(tea.name) };
  database
    .insert(customTeas)
    .values(values)
    .onConflictDoUpdate({ target: customTeas.id, set: values })
    .run();
  return id;
}

export function deleteCustomTea({ database }: Transaction, customTeaId: string): void {
  database.delete(customTeas).where(eq(customTeas.id, customTeaId)).run();
}
