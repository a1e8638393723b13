import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardPreviewLines } from '@/components/study/card/CardPreviewLines';
import { describeCard } from '@/components/study/card/describe-card';
import { Badge } from '@/components/ui/content/Badge';
import { Row } from '@/components/ui/lists/Row';
import { colors } from '@/constants/theme';
import type { HardCard } from '@/db/stats/hardest-cards';
import { useViewport } from '@/hooks/ui/use-viewport';

type Props = { card: HardCard };

/** Opens `card` in the editor. Without a topic, the name of its set gives the context. */
export function HardCardRow({ card }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const missLabel = t('stats.hardest.missCount', { count: card.missCount });

  return (
    <Row
      aria-label={describeCard(card, missLabel)}
      onPress={() => router.navigate({ pathname: '/cards/[cardId]', params: { cardId: card.id } })}
      style={styles.row}
    >
      <View style={[styles.preview, isLargeText && styles.fullWidthPreview]}>
        <CardPreviewLines card={{ ...card, topic: card.topic || card.setName }} />
      </View>
      <Badge label={missLabel} color={colors.warning} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  preview: { flexDirection: 'row', flexGrow: 1, flexBasis: '50%' },
  fullWidthPreview: { flexBasis: '100%' },
});
