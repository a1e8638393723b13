import type { ReactNode } from 'react';

// SKELETON
export function RunningTimerRows(): ReactNode {
  return null;
}
