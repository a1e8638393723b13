import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StudyCard } from '@/components/study/StudyCard';
import { StudyOptionsSheet } from '@/components/study/StudyOptionsSheet';
import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { findPreviousExcerpt, type ReviewCard } from '@/db/review/review-queue';
import { useQuery } from '@/hooks/runtime/use-query';

type Props = { card: ReviewCard; isRevealed: boolean; onReveal: () => void };

/** The card under review, above the buttons that edit it and open the study options. */
export function ReviewCardPanel({ card, isRevealed, onReveal }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const { id: cardId, front, back, folderName, setName } = card;
  const previousExcerpt = useQuery(findPreviousExcerpt, cardId);

  return (
    <View style={styles.panel}>
      <StudyCard
        key={cardId}
        front={front}
        back={back}
        contextLabel={t('review.cardLocation', { folderName, setName })}
        previousExcerpt={previousExcerpt}
        isRevealed={isRevealed}
        onReveal={onReveal}
      />
      <View style={styles.actions}>
        <Chip
          label={t('review.editCard')}
          symbol={icons.edit}
          onPress={() => router.navigate({ pathname: '/cards/[cardId]', params: { cardId } })}
        />
        <Chip
          label={t('study.options.title')}
          symbol={icons.options}
          onPress={() => setIsOptionsSheetOpen(true)}
        />
      </View>
      {isOptionsSheetOpen && <StudyOptionsSheet onClose={() => setIsOptionsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.lg,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
