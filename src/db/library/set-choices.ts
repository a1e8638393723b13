import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { folders, sets } from '@/db/schema/library';

type SetChoice = { id: string; name: string; folderName: string };

/** Returns every set with its folder's name, in library order. */
export function listSetChoices(database: Database): SetChoice[] {
  return database
    .select({ id: sets.id, name: sets.name, folderName: folders.name })
    .from(sets)
    .innerJoin(folders, eq(folders.id, sets.folderId))
    .orderBy(folders.sortIndex, sets.sortIndex, sets.createdAt)
    .all();
}
