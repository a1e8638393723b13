import { router } from 'expo-router';

import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import type { ReadableFile } from '@/lib/files/readable-file';

/** Returns a function that opens a package under the progress dialog, then shows the outcome. */
export function useOpenAnkiPackage(): (file: ReadableFile) => Promise<void> {
  const { ankiImportStore } = useRouteRuntime();
  return async (file) => {
    const hasOutcome = await ankiImportStore.getState().openPackage(file);
    if (hasOutcome) router.navigate('/import-anki');
  };
}
