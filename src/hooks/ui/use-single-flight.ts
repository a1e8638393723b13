import { useRef } from 'react';

/**
 * Returns `action` with a lock. Calls do nothing while its promise is pending, and for good once it
 * has returned `true`, as a form does that has been saved and is closing.
 */
export function useSingleFlight<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => boolean | Promise<boolean | void>,
): (...parameters: Parameters) => Promise<void> {
  const isLockedRef = useRef(false);

  return async (...parameters) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      isLockedRef.current = (await action(...parameters)) === true;
    } catch (error) {
      isLockedRef.current = false;
      throw error;
    }
  };
}
