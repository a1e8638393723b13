import { eq } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { soundMixes } from '@/db/schema/preferences';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import type { SoundVolumes } from '@/lib/ambience/volumes';

type SoundMix = typeof soundMixes.$inferSelect;

export function listSoundMixes(database: Database): SoundMix[] {
  return database.select().from(soundMixes).orderBy(soundMixes.createdAt).all();
}

export function createSoundMix(
  { database, now, generateId }: Transaction,
  name: string,
  volumes: SoundVolumes,
): void {
  database
    .insert(soundMixes)
    .values({ id: generateId(), name: replaceNulCharacters(name), volumes, createdAt: now })
    .run();
}

export function deleteSoundMix({ database }: Transaction, mixId: string): void {
  database.delete(soundMixes).where(eq(soundMixes.id, mixId)).run();
}

export function renameSoundMix({ database }: Transaction, mixId: string, name: string): void {
  database
    .update(soundMixes)
    .set({ name: replaceNulCharacters(name) })
    .where(eq(soundMixes.id, mixId))
    .run();
}
