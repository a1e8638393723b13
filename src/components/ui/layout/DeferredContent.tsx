import { useDeferredValue, type ReactNode } from 'react';

type Props = { children: ReactNode };

/**
 * Mounts `children` after the rest of the screen, in a render that yields to input. Use it for
 * the end of a top-aligned screen, where content that appears later moves nothing.
 */
export function DeferredContent({ children }: Props): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
