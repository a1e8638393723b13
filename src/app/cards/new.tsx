import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewCardEditor } from '@/components/card-editor/NewCardEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findSet } from '@/db/sets';
import { useQuery } from '@/hooks/use-query';

export default function NewCardScreen(): ReactNode {
  const { setId } = useLocalSearchParams();
  const set = useQuery(findSet, String(setId));
  return set ? <NewCardEditor set={set} /> : <NotFoundScreen />;
}
