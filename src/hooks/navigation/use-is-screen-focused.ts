import { createContext, use } from 'react';

/** A screen outside the router is always focused. */
export const ScreenFocusContext = createContext(true);

export function useIsScreenFocused(): boolean {
  return use(ScreenFocusContext);
}
