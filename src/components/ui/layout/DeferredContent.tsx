import { useDeferredValue, type ReactNode } from 'react';

type Props = { children: ReactNode };

/**
 * Mounts `children` after the rest of the screen, in a render that yields to input. Use it for
 * content that moves nothing when it appears: the end of a top-aligned screen, or a whole body.
 */
export function DeferredContent({ children }: Props): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
