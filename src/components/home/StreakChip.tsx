import type { ReactNode } from 'react';

// SKELETON
export function StreakChip(): ReactNode {
  return null;
}
