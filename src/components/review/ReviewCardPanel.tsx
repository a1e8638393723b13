import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StudyCard } from '@/components/study/StudyCard';
import { StudyOptionsSheet } from '@/components/study/StudyOptionsSheet';
import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { findPreviousExcerpt } from '@/db/memorization/previous-excerpt';
import type { ReviewCard } from '@/db/review/review-queue';
import { useQuery } from '@/hooks/runtime/use-query';
import type { StudyOptions } from '@/lib/study/study-options';

import { ReviewSettingsRow } from './settings/ReviewSettingsRow';

type Props = {
  card: ReviewCard;
  options: StudyOptions;
  isRevealed: boolean;
  onReveal: () => void;
  /** Omit it while the card cannot be recited. */
  onRecite?: () => void;
};

/** The card under review, above the buttons for reciting and the study options. */
export function ReviewCardPanel({
  card,
  options,
  isRevealed,
  onReveal,
  onRecite,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const { id: cardId, setId, folderName, setName, topic } = card;
  // The location shares two lines with the topic, without which a prompt may be unanswerable.
  const contextLabel = topic === '' ? t('review.cardLocation', { folderName, setName }) : undefined;
  const previousExcerpt = useQuery(findPreviousExcerpt, cardId);
  const closeSheet = (): void => setIsOptionsSheetOpen(false);

  return (
    <View style={styles.panel}>
      <StudyCard
        card={card}
        options={options}
        contextLabel={contextLabel}
        previousExcerpt={previousExcerpt}
        isRevealed={isRevealed}
        onReveal={onReveal}
      />
      <View style={styles.actions}>
        {onRecite && (
          <Chip label={t('memorize.recite.title')} symbol={icons.keyboard} onPress={onRecite} />
        )}
        <Chip
          label={t('study.options.title')}
          symbol={icons.options}
          onPress={() => setIsOptionsSheetOpen(true)}
        />
      </View>
      {isOptionsSheetOpen && (
        <StudyOptionsSheet setId={setId} onClose={closeSheet}>
          <ReviewSettingsRow onNavigate={closeSheet} />
        </StudyOptionsSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'center',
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
