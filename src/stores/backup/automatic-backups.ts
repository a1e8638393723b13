import type { CoreRuntime } from '../core-runtime';

// SKELETON
export function startAutomaticBackups(core: CoreRuntime): void {}
