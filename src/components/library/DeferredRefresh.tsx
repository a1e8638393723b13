import { useDeferredValue, type ReactNode } from 'react';

import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { DeferredFocusContext } from '@/hooks/runtime/use-query';

type Props = { children: ReactNode };

/**
 * When the screen regains focus, the queries of `children` rerun after the navigation's render, in
 * a render that yields to input. Use it for a screen whose rows have their own queries.
 */
export function DeferredRefresh({ children }: Props): ReactNode {
  const isFocused = useDeferredValue(useIsScreenFocused());
  return <DeferredFocusContext value={isFocused}>{children}</DeferredFocusContext>;
}
