import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Star } from '@/components/ui/content/Star';
import { setCardsStarred } from '@/db/study/card-flags';
import { useRuntime } from '@/hooks/runtime/use-runtime';

type Props = { cardId: string; isStarred: boolean };

export function StarButton({ cardId, isStarred }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, services } = useRuntime();

  function toggleStar(): void {
    const result = commit((transaction) => setCardsStarred(transaction, [cardId], !isStarred));
    if (result.isCommitted) services.haptics.play('selection');
  }

  return (
    <IconButton
      variant="muted"
      symbol={<Star isFilled={isStarred} size={20} />}
      label={t(isStarred ? 'study.card.unstar' : 'study.card.star')}
      onPress={toggleStar}
    />
  );
}
