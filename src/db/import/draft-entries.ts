import { eq, sql } from 'drizzle-orm';
import * as v from 'valibot';

import type { Database } from '@/db/database';
import { importDraftEntries } from '@/db/schema/import-draft';
import { bindJson } from '@/db/sql/bind-json';
import { EMPTY_DRAFT, importDraftSchema, type ImportDraft } from '@/lib/import/draft/import-draft';
import { parseJson } from '@/lib/json/parse-json';

const DRAFT_KEYS = v.keyof(importDraftSchema).options;

/** Reads the fields named by `keys`. Any other, absent or invalid field is that of `EMPTY_DRAFT`. */
export function readDraft(
  database: Database,
  keys: readonly (keyof ImportDraft)[] = DRAFT_KEYS,
): ImportDraft {
  const draft = { ...EMPTY_DRAFT };
  for (const key of keys) {
    const row = database
      .select()
      .from(importDraftEntries)
      .where(eq(importDraftEntries.key, key))
      .get();
    const value = parseJson(row?.json, importDraftSchema.entries[key]);
    if (value !== undefined) Object.assign(draft, { [key]: value });
  }
  return draft;
}

/** Writes only the fields of `draft` that differ from `storedDraft`, since `notes` can be large. */
export function writeDraft(database: Database, draft: ImportDraft, storedDraft: ImportDraft): void {
  for (const key of DRAFT_KEYS) {
    if (draft[key] === storedDraft[key]) continue;
    database
      .insert(importDraftEntries)
      .values({ key, json: bindJson(draft[key]) })
      .onConflictDoUpdate({ target: importDraftEntries.key, set: { json: sql`excluded.json` } })
      .run();
  }
}

export function deleteDraft(database: Database): void {
  database.delete(importDraftEntries).run();
}

/** Returns the media files that the stored draft refers to, which must not be deleted. */
export function listDraftMediaFileNames(database: Database): string[] {
  const { imageFileNames, corrections } = readDraft(database, ['imageFileNames', 'corrections']);
  const correctedMedia = corrections
    .flatMap(({ notes }) => notes)
    .flatMap(({ frontMedia = [], backMedia = [] }) => [...frontMedia, ...backMedia]);
  return [...imageFileNames, ...correctedMedia];
}
