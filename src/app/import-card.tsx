import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EntryEditor } from '@/components/import/preview/EntryEditor';
import { useRuntime } from '@/hooks/runtime/use-runtime';

export default function ImportCardRoute(): ReactNode {
  const editTarget = useStore(useRuntime().importPreviewStore, (state) => state.editTarget);
  if (!editTarget) return <Redirect href="/import" />;
  return <EntryEditor location={editTarget} note={editTarget.note} />;
}
