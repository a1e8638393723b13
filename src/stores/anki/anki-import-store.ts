import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/i18n/i18n';
import type { ReadableFile } from '@/lib/files/readable-file';
import { getAnkiFailure, type AnkiFailure } from '@/lib/import/anki/anki-error';
import type { ImportResult } from '@/stores/import/import-job';

import { openAnkiPackage, type AnkiPackage, type AnkiRuntime } from './anki-package';
import { importAnkiDecks, type DeckSelection, type SkippedItems } from './import-anki-decks';

export type AnkiImportReport = SkippedItems & { cardCount: number; setIds: ReadonlySet<string> };

type AnkiImportStep =
  | { kind: 'idle' }
  | { kind: 'selecting'; packageId: string; ankiPackage: AnkiPackage }
  | { kind: 'failed'; failure: AnkiFailure }
  | { kind: 'finished'; report: AnkiImportReport };

type AnkiImportState = {
  step: AnkiImportStep;
  /** Resolves to `false` when the user cancels, which leaves `step` unchanged. */
  openPackage: (file: ReadableFile) => Promise<boolean>;
  /** Keeps the package open after any outcome that another attempt could change. */
  importDecks: (selection: DeckSelection) => Promise<ImportResult['status']>;
  resetImport: () => void;
};

export type AnkiImportStore = StoreApi<AnkiImportState>;

export function createAnkiImportStore(runtime: AnkiRuntime): AnkiImportStore {
  const { jobStore, services, showToast } = runtime;

  return createStore<AnkiImportState>((set, get) => {
    function enterStep(step: AnkiImportStep): void {
      const previousStep = get().step;
      set({ step });
      if (previousStep.kind === 'selecting')
        previousStep.ankiPackage.close().catch(services.logError);
    }

    return {
      step: { kind: 'idle' },

      async openPackage(file) {
        const { runJob } = jobStore.getState();
        const result = await runJob({ title: i18n.t('anki.opening') }, (reportProgress) =>
          openAnkiPackage(runtime, file, reportProgress),
        );
        if (result.status === 'completed') {
          enterStep({
            kind: 'selecting',
            packageId: services.generateId(),
            ankiPackage: result.value,
          });
        } else if (result.status === 'failed') {
          enterStep({ kind: 'failed', failure: getAnkiFailure(result.error) });
        }
        return result.status !== 'cancelled';
      },

      async importDecks(selection) {
        const { step } = get();
        if (step.kind !== 'selecting') return 'cancelled';
        const result = await importAnkiDecks(runtime, step.ankiPackage, selection);
        if (result.status === 'saved') {
          const { value, cardCount, setIds } = result;
          enterStep({
            kind: 'finished',
            report: { ...value, cardCount, setIds: new Set(setIds) },
          });
        } else if (result.status === 'readFailed') {
          const failure = getAnkiFailure(result.error);
          if (failure === 'noSpace')
            showToast({ message: i18n.t('anki.needsSpace'), tone: 'error' });
          else enterStep({ kind: 'failed', failure });
        }
        return result.status;
      },

      resetImport: () => enterStep({ kind: 'idle' }),
    };
  });
}
