import { useEffect, useRef } from 'react';

import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';

/**
 * Calls `refreshSession` when the screen regains focus or `isCovered` becomes `false`. It is not
 * called on mount, when the session has just read its cards.
 */
export function useRefreshOnReturn(refreshSession: () => void, isCovered: boolean = false): void {
  const isVisible = useIsScreenFocused() && !isCovered;
  const wasVisibleRef = useRef(isVisible);

  useEffect(() => {
    if (isVisible && !wasVisibleRef.current) refreshSession();
    wasVisibleRef.current = isVisible;
  }, [isVisible, refreshSession]);
}
