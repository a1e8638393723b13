import { eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, sets, type CardSet, type Folder } from '@/db/schema/library';

import { listFolders } from './folders';

export type SetSummary = CardSet & { cardCount: number };
export type FolderSummary = Folder & { cardCount: number; sets: SetSummary[] };

function listSetSummaries(database: Database): SetSummary[] {
  return database
    .select({
      ...getTableColumns(sets),
      cardCount: database.$count(cards, eq(cards.setId, sets.id)),
    })
    .from(sets)
    .orderBy(sets.sortIndex, sets.createdAt)
    .all();
}

/** Returns every folder with its sets and card counts, in library order. */
export function listFolderSummaries(database: Database): FolderSummary[] {
  const foldersById = new Map<string, FolderSummary>(
    listFolders(database).map((folder) => [folder.id, { ...folder, cardCount: 0, sets: [] }]),
  );
  for (const set of listSetSummaries(database)) {
    const folder = foldersById.get(set.folderId);
    if (!folder) continue;
    folder.sets.push(set);
    folder.cardCount += set.cardCount;
  }
  return [...foldersById.values()];
}
