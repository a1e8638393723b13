import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { CardThumbnail } from '@/components/cards/CardThumbnail';
import { PlainCardText } from '@/components/cards/PlainCardText';
import { Text } from '@/components/ui/content/Text';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { CardContent } from '@/lib/cards/card-content';
import { buildCardPreview } from '@/lib/study/card-preview';

import { describeMedia, describeTextlessAnswer } from './describe-card';

type Props = { card: CardContent };

/** Fills a list row with the topic, prompt, answer and thumbnail of `card`. */
export function CardPreviewLines({ card }: Props): ReactNode {
  const lineCount = useViewport().isLargeText ? 4 : 2;
  const { caption, title, subtitle, promptMedia } = buildCardPreview(card);
  const textlessAnswer = describeTextlessAnswer(card);

  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        {caption !== '' && <PlainCardText text={caption} variant="footnote" numberOfLines={1} />}
        {title.length > 0 ? (
          <CardText segments={title} variant="bodyStrong" numberOfLines={lineCount} />
        ) : (
          <Text variant="bodyStrong">{describeMedia(promptMedia)}</Text>
        )}
        {subtitle.length > 0 && (
          <CardText segments={subtitle} variant="footnote" numberOfLines={lineCount} />
        )}
        {textlessAnswer !== '' && <Text variant="footnote">{textlessAnswer}</Text>}
      </View>
      <CardThumbnail card={card} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
});
