import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExistingCardEditor } from '@/components/cards/editor/ExistingCardEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findCard } from '@/db/cards/cards';
import { useQuery } from '@/hooks/runtime/use-query';

export default function EditCardScreen(): ReactNode {
  const { cardId } = useLocalSearchParams();
  const card = useQuery(findCard, String(cardId));
  return card ? <ExistingCardEditor key={card.id} card={card} /> : <NotFoundScreen />;
}
