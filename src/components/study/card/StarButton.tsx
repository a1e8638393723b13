import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Star } from '@/components/ui/content/Star';
import { sizes } from '@/constants/theme';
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
    <ScalePressable
      aria-label={t(isStarred ? 'study.card.unstar' : 'study.card.star')}
      onPress={toggleStar}
      style={styles.button}
    >
      <Star isFilled={isStarred} size={20} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
