import { useRef } from 'react';

/** Guards `submit` against a double tap: once it has returned `true`, later calls do nothing. */
export function useSubmitOnce(submit: () => boolean): () => void {
  const hasSubmittedRef = useRef(false);
  return () => {
    if (!hasSubmittedRef.current) hasSubmittedRef.current = submit();
  };
}
