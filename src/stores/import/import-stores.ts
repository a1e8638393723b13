import type { CoreRuntime } from '@/stores/core-runtime';

import { createDraftStore, type DraftStore } from './draft-store';
import { createPreviewStore, type PreviewStore } from './preview-store';

export type ImportStores = { importDraftStore: DraftStore; importPreviewStore: PreviewStore };

export function createImportStores(core: CoreRuntime): ImportStores {
  const importDraftStore = createDraftStore(core);
  return { importDraftStore, importPreviewStore: createPreviewStore(core, importDraftStore) };
}
