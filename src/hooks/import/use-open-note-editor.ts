import { router } from 'expo-router';

import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import type { NoteDraft } from '@/lib/cards/card-content';
import type { NoteLocation } from '@/lib/import/draft/corrections';

/** Returns a function that opens the card editor on `note`, to store the result at `location`. */
export function useOpenNoteEditor(): (location: NoteLocation, note: NoteDraft) => void {
  const { importPreviewStore } = useRouteRuntime();
  return ({ group, noteIndex }, note) => {
    importPreviewStore.setState({ editTarget: { group, noteIndex, note } });
    router.navigate('/import-card');
  };
}
