import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import { findChangedLineIndex } from '@/lib/import/draft/notes';
import type { Entry } from '@/lib/import/draft/preview';

/** Scrolls the list of `entries` to the card that the user is typing, each time they change. */
export function useScrollToEdit<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  entries: Entry[],
): void {
  const { importDraftStore } = useRouteRuntime();
  const previousTextRef = useRef('');

  useEffect(() => {
    const { text, isSummarized } = importDraftStore.getState().draft.notes;
    if (isSummarized || entries.length === 0 || text === previousTextRef.current) return;
    const changedLineIndex = findChangedLineIndex(previousTextRef.current, text);
    previousTextRef.current = text;
    const index = entries.findLastIndex(({ lineIndex }) => lineIndex <= changedLineIndex);
    if (index > 0) listRef.current?.scrollToIndex({ index });
    else listRef.current?.scrollToOffset({ offset: 0 });
  }, [entries, importDraftStore, listRef]);
}
