import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { CardThumbnail } from '@/components/cards/CardThumbnail';
import { Text } from '@/components/ui/content/Text';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { CardContent } from '@/lib/cards/card-content';
import { isImageFile } from '@/lib/media/media-file-name';
import { buildCardPreview } from '@/lib/study/card-preview';

type Props = { card: CardContent };

/** Fills a list row with the topic, prompt, answer and thumbnail of `card`. */
export function CardPreviewLines({ card }: Props): ReactNode {
  const { t } = useTranslation();
  const lineCount = useViewport().isLargeText ? 4 : 2;
  const { caption, title, subtitle } = buildCardPreview(card);
  const hasImage = [...card.frontMedia, ...card.backMedia].some(isImageFile);

  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        {caption !== '' && (
          <Text variant="footnote" numberOfLines={1}>
            {caption}
          </Text>
        )}
        {title.length > 0 ? (
          <CardText segments={title} variant="bodyStrong" numberOfLines={lineCount} />
        ) : (
          <Text variant="bodyStrong">{t(hasImage ? 'study.card.image' : 'study.card.audio')}</Text>
        )}
        {subtitle.length > 0 && (
          <CardText segments={subtitle} variant="footnote" numberOfLines={lineCount} />
        )}
        {card.kind === 'occlusion' && (
          <Text variant="footnote">{t('study.card.occlusion', { boxNumber: card.variant })}</Text>
        )}
      </View>
      <CardThumbnail card={card} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
});
