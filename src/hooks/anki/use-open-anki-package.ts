import { router } from 'expo-router';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { ReadableFile } from '@/lib/files/readable-file';

/** Returns a function that opens a package under the progress dialog, then shows the outcome. */
export function useOpenAnkiPackage(): (file: ReadableFile) => Promise<void> {
  const { ankiImportStore } = useRuntime();
  return async (file) => {
    const hasOutcome = await ankiImportStore.getState().openPackage(file);
    if (hasOutcome) router.navigate('/import-anki');
  };
}
