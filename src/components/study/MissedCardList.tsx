import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/ui/lists/ListSection';
import { spacing } from '@/constants/theme';
import type { CardContent } from '@/lib/cards/card-content';

import { CardPreviewLines } from './card/CardPreviewLines';

type Props = { cards: (CardContent & { id: string })[] };

/** Lists the misses of one chunk with their answers. It renders nothing without misses. */
export function MissedCardList({ cards }: Props): ReactNode {
  const { t } = useTranslation();
  if (cards.length === 0) return null;
  return (
    <ListSection title={t('study.summary.missedList')}>
      {cards.map((card) => (
        <View key={card.id} style={styles.row}>
          <CardPreviewLines card={card} />
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
