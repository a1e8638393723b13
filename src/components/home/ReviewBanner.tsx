import type { ReactNode } from 'react';

// SKELETON
export function ReviewBanner(): ReactNode {
  return null;
}
