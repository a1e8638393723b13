import { createAnkiImportStore, type AnkiImportStore } from './anki/anki-import-store';
import { createImportStores, type ImportStores } from './import/import-stores';
import type { Runtime } from './runtime';

/** The runtime with the import stores, which depend on the parser and the file readers. */
export type RouteRuntime = Runtime & ImportStores & { ankiImportStore: AnkiImportStore };

const routeRuntimes = new WeakMap<Runtime, RouteRuntime>();

/** Creates the import stores at the first call for `runtime`, so that Home does not wait for them. */
export function getRouteRuntime(runtime: Runtime): RouteRuntime {
  const routeRuntime = routeRuntimes.get(runtime) ?? {
    ...runtime,
    ...createImportStores(runtime),
    ankiImportStore: createAnkiImportStore(runtime),
  };
  routeRuntimes.set(runtime, routeRuntime);
  return routeRuntime;
}
