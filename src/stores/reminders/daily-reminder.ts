import type { CoreRuntime } from '../core-runtime';

// SKELETON
export function startDailyReminder(core: CoreRuntime): void {}
