import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ChooseFileScreen } from '@/components/anki/ChooseFileScreen';
import { DeckSelectionScreen } from '@/components/anki/DeckSelectionScreen';
import { ImportReportScreen } from '@/components/anki/ImportReportScreen';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';

export default function ImportAnkiScreen(): ReactNode {
  const { step, resetImport } = useStore(useRouteRuntime().ankiImportStore);
  // Leaving the screen closes the package.
  useEffect(() => resetImport, [resetImport]);

  switch (step.kind) {
    case 'idle':
      return <ChooseFileScreen />;
    case 'failed':
      return <ChooseFileScreen failure={step.failure} />;
    case 'selecting':
      return <DeckSelectionScreen key={step.packageId} ankiPackage={step.ankiPackage} />;
    case 'finished':
      return <ImportReportScreen report={step.report} />;
  }
}
