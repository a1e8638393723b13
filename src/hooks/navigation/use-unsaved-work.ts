import { createContext, use, useEffect } from 'react';

import type { Register } from '@/hooks/ui/use-registration-count';

/** Provided by an ancestor that must not unmount its children while they hold unsaved work. */
export const UnsavedWorkContext = createContext<Register | null>(null);

export function useUnsavedWork(hasUnsavedWork: boolean): void {
  const registerWork = use(UnsavedWorkContext);
  useEffect(() => (hasUnsavedWork ? registerWork?.() : undefined), [hasUnsavedWork, registerWork]);
}
