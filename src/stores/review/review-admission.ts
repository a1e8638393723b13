import type { CoreRuntime } from '../core-runtime';

// SKELETON
export function startReviewAdmission(core: CoreRuntime): void {}
