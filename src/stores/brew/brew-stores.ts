import type { CoreRuntime } from '../core-runtime';

// SKELETON
export type BrewStores = object;

export function createBrewStores(core: CoreRuntime): BrewStores {
  return {};
}
