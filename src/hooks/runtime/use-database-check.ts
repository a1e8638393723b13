import { createContext, use, useEffect } from 'react';

export const DatabaseCheckContext = createContext<(() => void) | null>(null);

/** When `hasFailed`, replaces the app with the recovery screen if the database is damaged. */
export function useDatabaseCheck(hasFailed: boolean): void {
  const checkDatabase = use(DatabaseCheckContext);
  useEffect(() => {
    if (hasFailed) checkDatabase?.();
  }, [checkDatabase, hasFailed]);
}
