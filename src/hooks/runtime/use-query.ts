import { createContext, use, useMemo, useState } from 'react';

import type { Database } from '@/db/database';
import { ScreenFocusContext } from '@/hooks/navigation/use-is-screen-focused';
import { createStructureSharer } from '@/lib/collection/share-structure';
import { getDayKey } from '@/lib/time/day-key';
import type { RevisionState } from '@/stores/revision-store';

import { useConcurrentSelection } from './use-concurrent-store';
import { useRuntime } from './use-runtime';

/** An array is compared by identity. */
type QueryParameter = string | number | boolean | null | undefined | readonly string[];

/** The focus that queries follow inside `DeferredRefresh`, and `null` outside it. */
export const DeferredFocusContext = createContext<boolean | null>(null);

const selectRevision = (state: RevisionState): number => state.revision;
const selectNow = (state: RevisionState): number => state.now;
const selectTodayKey = (state: RevisionState): string => getDayKey(state.now);

/** Follows the revision store while the screen is focused, and keeps the last value otherwise. */
function useFocusedSelection<Value extends string | number>(
  selectValue: (state: RevisionState) => Value,
): Value {
  const { revisionStore } = useRuntime();
  const isFocused = use(DeferredFocusContext) ?? use(ScreenFocusContext);
  return useConcurrentSelection(revisionStore, selectValue, isFocused);
}

/**
 * Returns `query(database, ...parameters)`. The query reruns after each commit while the screen is
 * focused, and once when a screen that missed commits regains focus. Unchanged parts of the result
 * keep their identity, so that their components do not render again. `query` must be a module-level
 * function.
 */
export function useQuery<Parameters extends QueryParameter[], Result>(
  query: (database: Database, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const { database } = useRuntime();
  const revision = useFocusedSelection(selectRevision);
  const [shareStructure] = useState(createStructureSharer);
  return useMemo(
    () => shareStructure(query(database, ...parameters)),
    // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- Each of `parameters` is a dependency, and `revision` invalidates the result.
    [shareStructure, query, database, revision, ...parameters],
  );
}

/** Returns the current time, refreshed each minute, on resume and after each commit. */
export function useNow(): number {
  return useFocusedSelection(selectNow);
}

/** Returns today's day key, refreshed at midnight and on resume. */
export function useTodayKey(): string {
  return useFocusedSelection(selectTodayKey);
}
