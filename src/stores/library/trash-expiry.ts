import type { CoreRuntime } from '../core-runtime';

// SKELETON
export function startTrashExpiry(core: CoreRuntime): void {}
