import { useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a constant identity that calls the latest `handler`. A control that uses
 * it skips rendering its animated pressable when only the handler changes, as on each new card.
 */
export function useStableHandler(handler: () => void): () => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  }, [handler]);
  return () => handlerRef.current();
}
