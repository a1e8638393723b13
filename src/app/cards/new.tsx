import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewCardEditor } from '@/components/cards/editor/NewCardEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findSet } from '@/db/library/sets';
import { useQuery } from '@/hooks/runtime/use-query';

export default function NewCardScreen(): ReactNode {
  const { setId } = useLocalSearchParams();
  const set = useQuery(findSet, String(setId));
  return set ? <NewCardEditor set={set} /> : <NotFoundScreen />;
}
