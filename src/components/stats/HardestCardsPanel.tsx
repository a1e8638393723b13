import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { ListHeading } from '@/components/ui/lists/ListHeading';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { listHardestCards } from '@/db/stats/hardest-cards';
import { useQuery } from '@/hooks/runtime/use-query';

import { HardCardRow } from './HardCardRow';

/** Renders nothing while no card is weak. */
export function HardestCardsPanel(): ReactNode {
  const { t } = useTranslation();
  const cards = useQuery(listHardestCards);
  if (cards.length === 0) return null;

  return (
    <ListSection footnote={t('stats.hardest.footnote')}>
      <View style={styles.heading}>
        <ListHeading title={t('stats.hardest.title')}>
          <Chip
            label={t('stats.hardest.study')}
            aria-label={t('stats.hardest.studyLabel')}
            symbol={icons.play}
            onPress={() => router.navigate('/hardest-cards')}
          />
        </ListHeading>
      </View>
      {cards.map((card) => (
        <HardCardRow key={card.id} card={card} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.lg },
});
