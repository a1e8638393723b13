import { useState } from 'react';

import type { Database } from '@/db/database';
import { useQuery } from '@/hooks/runtime/use-query';

/** Finds the record that a route names. A deleted one stays available while its screen closes. */
export function useRouteRecord<Row extends { id: string }>(
  findRecord: (database: Database, id: string) => Row | undefined,
  id: string,
): Row | undefined {
  const storedRecord = useQuery(findRecord, id);
  const [initialRecord] = useState(storedRecord);
  return storedRecord ?? (initialRecord?.id === id ? initialRecord : undefined);
}
