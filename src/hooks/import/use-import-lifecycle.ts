import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import { applyDestinationLink, type DestinationLink } from '@/lib/import/draft/destination';
import { EMPTY_DRAFT } from '@/lib/import/draft/import-draft';
import { hasUserInput } from '@/lib/import/draft/notes';

import type { NotesInput } from './use-notes-input';

export type ImportLink = DestinationLink & { shouldLoadExample: boolean };

/** Opens the draft with the screen, receives shares while it is focused, and keeps it on leaving. */
export function useImportLifecycle(link: ImportLink, input: NotesInput): void {
  const { t } = useTranslation();
  const { importDraftStore, importPreviewStore, services, showToast } = useRouteRuntime();
  const isFocused = useIsScreenFocused();

  const openDraft = useEffectEvent(() => {
    importDraftStore.getState().updateDraft((draft) => applyDestinationLink(draft, link));
    if (link.shouldLoadExample) input.loadExample();
  });

  const closeDraft = useEffectEvent(() => {
    const { draft, updateDraft, persistDraft } = importDraftStore.getState();
    const shouldKeep = hasUserInput(draft) || draft.notes.fileName !== null;
    if (shouldKeep) showToast({ message: t('importNotes.draftKept') });
    else updateDraft(() => EMPTY_DRAFT);
    persistDraft();
  });

  const receiveShare = useEffectEvent(input.receiveShare);

  // A layout effect shows a stored draft in the first frame.
  useLayoutEffect(() => {
    openDraft();
    return () => closeDraft();
  }, []);

  useEffect(() => {
    if (!isFocused) return;
    // The destination set can change while another screen is on top.
    void importPreviewStore.getState().refreshPreview();
    return services.incomingShares.subscribe((readShare) => void receiveShare(readShare));
  }, [isFocused, importPreviewStore, services]);
}
