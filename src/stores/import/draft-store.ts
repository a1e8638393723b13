import { createStore, type StoreApi } from 'zustand/vanilla';

import { readDraft, writeDraft } from '@/db/import/draft-entries';
import { EMPTY_DRAFT, type ImportDraft } from '@/lib/import/draft/import-draft';
import type { CoreRuntime } from '@/stores/core-runtime';

const PERSIST_DELAY_MS = 500;

type DraftState = {
  draft: ImportDraft;
  /** Reads the stored draft on its first call, so that start-up does not. */
  loadDraft: () => void;
  /** Applies `update` at once, and stores the result when changes pause. */
  updateDraft: (update: (draft: ImportDraft) => ImportDraft) => void;
  persistDraft: () => void;
};

/** The unsaved input of the Import screen, which outlives the screen and the process. */
export type DraftStore = StoreApi<DraftState>;

export function createDraftStore({
  database,
  getOpenCommit,
  lifecycle,
  services,
}: CoreRuntime): DraftStore {
  let storedDraft: ImportDraft | null = null;
  let persistTimeout: ReturnType<typeof setTimeout> | undefined;

  const draftStore = createStore<DraftState>((set, get) => ({
    draft: EMPTY_DRAFT,

    loadDraft() {
      if (storedDraft) return;
      storedDraft = readDraft(database);
      set({ draft: storedDraft });
    },

    updateDraft(update) {
      get().loadDraft();
      set({ draft: update(get().draft) });
      clearTimeout(persistTimeout);
      persistTimeout = setTimeout(get().persistDraft, PERSIST_DELAY_MS);
    },

    // This bypasses `commit`: no screen queries the draft, and a full disk must not interrupt
    // typing. After a failure the draft stays in memory, and the next change retries.
    persistDraft() {
      clearTimeout(persistTimeout);
      const { draft } = get();
      const previousDraft = storedDraft;
      if (!previousDraft || draft === previousDraft) return;
      getOpenCommit()?.finish();
      try {
        database.transaction(() => writeDraft(database, draft, previousDraft));
        storedDraft = draft;
      } catch (error) {
        services.logError(error);
      }
    },
  }));

  lifecycle.onBackground(draftStore.getState().persistDraft);
  lifecycle.onDispose(() => clearTimeout(persistTimeout));
  return draftStore;
}
