import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoteDraft } from '@/lib/cards/card-content';
import type { NoteLocation } from '@/lib/import/draft/corrections';
import { createEmptyParse } from '@/lib/import/draft/parse-draft';
import { createEmptyPreview, type Preview } from '@/lib/import/draft/preview';
import type { CoreRuntime } from '@/stores/core-runtime';

import type { DraftStore } from './draft-store';
import { createPreviewBuilder } from './preview-builder';

const TYPING_DEBOUNCE_MS = 150;
/** Leaves most of a 16 ms frame to a keystroke that arrives during a parse. */
export const TYPING_TIME_SLICE_MS = 6;

const PREVIEW_INPUT_KEYS = ['notes', 'format', 'parseOptions', 'corrections', 'setId'] as const;

type PreviewState = {
  preview: Preview;
  /** The draft has changed since `preview` was built. */
  isStale: boolean;
  /** The note that the card editor opens with. */
  editTarget: (NoteLocation & { note: NoteDraft }) | null;
  /** Rebuilds `preview` in short steps. A later change of the draft abandons the run. */
  refreshPreview: () => Promise<void>;
};

/** The cards that the draft would save. */
export type PreviewStore = StoreApi<PreviewState>;

export function createPreviewStore(
  { database, lifecycle, revisionStore, services }: CoreRuntime,
  draftStore: DraftStore,
): PreviewStore {
  const buildDraftPreview = createPreviewBuilder(database);
  const blankPreview = createEmptyPreview(createEmptyParse('blank', 'auto'));
  let latestRunId = 0;
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;

  function cancelRun(): void {
    clearTimeout(debounceTimeout);
    latestRunId += 1;
  }

  async function refreshPreview(): Promise<void> {
    cancelRun();
    const runId = latestRunId;
    const { draft } = draftStore.getState();
    const timeSliceMs = draft.notes.isSummarized ? undefined : TYPING_TIME_SLICE_MS;
    previewStore.setState({ isStale: true });
    try {
      const steps = buildDraftPreview(draft, revisionStore.getState().revision);
      let step = steps.next();
      while (!step.done) {
        await services.scheduler.yieldToInterface(timeSliceMs);
        if (runId !== latestRunId) return;
        step = steps.next();
      }
      previewStore.setState({ preview: step.value, isStale: false });
    } catch (error) {
      // The notes stay editable, which a stored draft that crashed the screen would not be.
      services.logError(error);
      const preview = createEmptyPreview(createEmptyParse('failed', draft.format ?? 'auto'));
      previewStore.setState({ preview, isStale: false });
    }
  }

  const previewStore = createStore<PreviewState>(() => ({
    preview: blankPreview,
    isStale: false,
    editTarget: null,
    refreshPreview,
  }));

  draftStore.subscribe(({ draft }, { draft: previousDraft }) => {
    if (PREVIEW_INPUT_KEYS.every((key) => draft[key] === previousDraft[key])) return;
    const hasNewNotes = draft.notes !== previousDraft.notes;
    if (hasNewNotes && draft.notes.isEdited && !draft.notes.isSummarized) {
      cancelRun();
      previewStore.setState({ isStale: true });
      debounceTimeout = setTimeout(refreshPreview, TYPING_DEBOUNCE_MS);
      return;
    }
    if (hasNewNotes) previewStore.setState({ preview: blankPreview });
    void refreshPreview();
  });
  lifecycle.onDispose(cancelRun);
  return previewStore;
}
