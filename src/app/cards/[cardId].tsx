import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExistingCardEditor } from '@/components/card-editor/ExistingCardEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findCard } from '@/db/cards';
import { useQuery } from '@/hooks/use-query';

export default function EditCardScreen(): ReactNode {
  const { cardId } = useLocalSearchParams();
  const card = useQuery(findCard, String(cardId));
  return card ? <ExistingCardEditor key={card.id} card={card} /> : <NotFoundScreen />;
}
