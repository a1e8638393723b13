import type { CoreRuntime } from '../core-runtime';

// SKELETON
export type TimerStores = object;

export function createTimerStores(core: CoreRuntime): TimerStores {
  return {};
}
