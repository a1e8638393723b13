import { eq } from 'drizzle-orm';

import type { SoundVolumes } from '@/lib/sound/volumes';

import type { Database, Transaction } from './database';
import { replaceNulCharacters } from './replace-nul-characters';
import { soundMixes } from './schema/preferences';

export type SoundMix = typeof soundMixes.$inferSelect;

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
