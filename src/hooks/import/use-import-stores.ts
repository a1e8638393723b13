import { useStore } from 'zustand';

import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import type { ImportDraft } from '@/lib/import/draft/import-draft';
import { createInclusionPredicate } from '@/lib/import/draft/inclusion';
import type { Entry, Preview } from '@/lib/import/draft/preview';

/** Select no more than a component shows, so that a keystroke renders only the text box. */
export function useDraft<Value>(selectValue: (draft: ImportDraft) => Value): Value {
  return useStore(useRouteRuntime().importDraftStore, ({ draft }) => selectValue(draft));
}

export function useUpdateDraft(): (update: (draft: ImportDraft) => ImportDraft) => void {
  return useRouteRuntime().importDraftStore.getState().updateDraft;
}

export function usePreview(): Preview {
  return useStore(useRouteRuntime().importPreviewStore, ({ preview }) => preview);
}

export function useInclusionPredicate(): (entry: Entry) => boolean {
  const inclusions = useDraft((draft) => draft.inclusions);
  const shouldExcludeExisting = useDraft((draft) => draft.shouldExcludeExisting);
  return createInclusionPredicate({ inclusions, shouldExcludeExisting });
}
