import type { Database } from '@/db/database';

import { findFolder } from './folders';
import { findSet } from './sets';

/** The set or the folder from which a session takes its cards. */
export type CardScope = { kind: 'set' | 'folder'; id: string; name: string };

export function findCardScope(database: Database, id: string): CardScope | undefined {
  const set = findSet(database, id);
  if (set) return { kind: 'set', id, name: set.name };
  const folder = findFolder(database, id);
  return folder && { kind: 'folder', id, name: folder.name };
}
