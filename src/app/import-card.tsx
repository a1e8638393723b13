import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EntryEditor } from '@/components/import/preview/EntryEditor';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';

export default function ImportCardRoute(): ReactNode {
  const editTarget = useStore(useRouteRuntime().importPreviewStore, (state) => state.editTarget);
  if (!editTarget) return <Redirect href="/import" />;
  return <EntryEditor location={editTarget} note={editTarget.note} />;
}
