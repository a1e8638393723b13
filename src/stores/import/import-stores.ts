import type { CoreRuntime } from '@/stores/core-runtime';

import { createDraftStore, type DraftStore } from './draft-store';

export type ImportStores = { importDraftStore: DraftStore };

export function createImportStores(core: CoreRuntime): ImportStores {
  return { importDraftStore: createDraftStore(core) };
}
