import type { Transaction } from '@/db/database';
import { deleteDraft } from '@/db/import/draft-entries';
import { findOrCreateFolder } from '@/db/library/find-or-create-folder';
import { createSet, findSet, updateSet } from '@/db/library/sets';
import { i18n } from '@/i18n/i18n';
import type { Destination } from '@/lib/import/draft/destination';
import { EMPTY_DRAFT } from '@/lib/import/draft/import-draft';
import { createInclusionPredicate } from '@/lib/import/draft/inclusion';
import type { CoreRuntime } from '@/stores/core-runtime';

import type { ImportResult } from './import-job';
import { runNotesImportJob } from './import-job-notes';
import type { ImportStores } from './import-stores';

function findOrCreateSet(transaction: Transaction, destination: Destination): string {
  if (destination.kind === 'existingSet') return destination.setId;
  const folderId = findOrCreateFolder(transaction, destination.folder);
  return createSet(transaction, folderId, destination.setName);
}

/** Saves the included cards to `destination` and deletes the draft, all or nothing. */
export async function saveDraft(
  runtime: CoreRuntime & ImportStores,
  destination: Destination,
): Promise<ImportResult> {
  const { database, importDraftStore, importPreviewStore } = runtime;
  while (importPreviewStore.getState().isStale)
    await importPreviewStore.getState().refreshPreview();

  const { draft, updateDraft } = importDraftStore.getState();
  const { entries, parsedDraft } = importPreviewStore.getState().preview;
  const notes = entries.filter(createInclusionPredicate(draft)).map(({ note }) => note);
  if (notes.length === 0) return { status: 'cancelled' };

  const set = destination.kind === 'existingSet' ? findSet(database, destination.setId) : undefined;
  const result = await runNotesImportJob(runtime, {
    title: i18n.t('importNotes.saving'),
    notes,
    hasReverse: set?.hasReverseCards ?? false,
    resolveSetId(transaction) {
      const setId = findOrCreateSet(transaction, destination);
      updateSet(transaction, setId, { defaultFormat: parsedDraft.format });
      deleteDraft(transaction.database);
      return setId;
    },
  });
  if (result.status === 'saved') updateDraft(() => EMPTY_DRAFT);
  return result;
}
