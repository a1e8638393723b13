import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeferredRefresh } from '@/components/library/DeferredRefresh';
import { SetDetail } from '@/components/library/set-detail/SetDetail';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findSetDetails } from '@/db/set-detail/set-details';
import { useQuery } from '@/hooks/runtime/use-query';

function SetScreen(): ReactNode {
  const { setId } = useLocalSearchParams();
  const set = useQuery(findSetDetails, String(setId));
  return set ? <SetDetail key={set.id} set={set} /> : <NotFoundScreen />;
}

export default function SetRoute(): ReactNode {
  return (
    <DeferredRefresh>
      <SetScreen />
    </DeferredRefresh>
  );
}
