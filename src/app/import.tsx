import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportScreen } from '@/components/import/ImportScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findSet } from '@/db/library/sets';
import { useQuery } from '@/hooks/runtime/use-query';

type RouteParameters = { setId?: string; folderId?: string; example?: string };

export default function ImportRoute(): ReactNode {
  const { setId = '', folderId, example } = useLocalSearchParams<RouteParameters>();
  // A parameter that a link repeats arrives as an array.
  const set = useQuery(findSet, String(setId));

  if (setId !== '' && !set) return <NotFoundScreen />;
  return (
    <ImportScreen link={{ setId: set?.id, folderId, shouldLoadExample: example === 'true' }} />
  );
}
