import { desc, eq, sum } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { beans, brewLogs, type Bean } from '@/db/schema/brew';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';

type BeanDetails = Omit<typeof beans.$inferInsert, 'id' | 'createdAt'>;

/** Returns the newest bean first. */
export function listBeans(database: Database): Bean[] {
  return database.select().from(beans).orderBy(desc(beans.createdAt)).all();
}

export function findBean(database: Database, beanId: string | null): Bean | undefined {
  if (beanId === null) return undefined;
  return database.select().from(beans).where(eq(beans.id, beanId)).get();
}

export function sumUsedCoffeeG(database: Database, beanId: string): number {
  const row = database
    .select({ usedG: sum(brewLogs.coffeeG).mapWith(Number) })
    .from(brewLogs)
    .where(eq(brewLogs.beanId, beanId))
    .get();
  return row?.usedG ?? 0;
}

/** Updates the bean `id`, or inserts a new one without it. Returns the identifier. */
export function saveBean(
  { database, generateId, now }: Transaction,
  details: BeanDetails,
  id: string = generateId(),
): string {
  const values = {
    ...details,
    name: replaceNulCharacters(details.name),
    roaster: details.roaster && replaceNulCharacters(details.roaster),
  };
  database
    .insert(beans)
    .values({ ...values, id, createdAt: now })
    .onConflictDoUpdate({ target: beans.id, set: values })
    .run();
  return id;
}

/** Its brews stay in the log, without a bean. */
export function deleteBean({ database }: Transaction, beanId: string): void {
  database.delete(beans).where(eq(beans.id, beanId)).run();
}
