import type { ReactNode } from 'react';

// SKELETON
export function RunningBrewRows(): ReactNode {
  return null;
}
