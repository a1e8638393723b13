import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { spacing } from '@/constants/theme';
import type { CardSide } from '@/lib/cards/render-card';
import { isImageFile } from '@/lib/media/media-file-name';

import { CardText, type CardTextProps } from './CardText';
import { CardThumbnail } from './CardThumbnail';
import { CardImage } from './media/CardImage';
import { SoundButton } from './media/SoundButton';

type Props = CardTextProps & { side: CardSide };

/**
 * Draws one side of a rendered card. Its images and sounds are buttons, except with
 * `numberOfLines`, which shows only the text and a thumbnail.
 */
export function CardSideView({ side, ...textProps }: Props): ReactNode {
  const { t } = useTranslation();
  if (side.media.length === 0) return <CardText segments={side.segments} {...textProps} />;

  const fileNames = [...new Set(side.media)];
  const imageNames = fileNames.filter(isImageFile);
  const soundNames = fileNames.filter((fileName) => !isImageFile(fileName));
  const text = side.text !== '' && <CardText segments={side.segments} {...textProps} />;

  if (textProps.numberOfLines) {
    return (
      <View style={styles.row}>
        <CardThumbnail card={{ frontMedia: imageNames }} />
        <View style={styles.rowText}>
          {text || (
            <Text {...textProps}>
              {t(imageNames.length > 0 ? 'cards.image.title' : 'cards.sound.title')}
            </Text>
          )}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.side}>
      {text}
      {!text && side.masks.length > 0 && (
        <Text variant="heading" color={textProps.color} isCentered={textProps.isCentered}>
          {t('cards.occlusion.defaultPrompt')}
        </Text>
      )}
      {imageNames.map((fileName, index) => (
        <CardImage key={fileName} fileName={fileName} masks={index === 0 ? side.masks : []} />
      ))}
      {soundNames.length > 0 && (
        <View style={[styles.sounds, textProps.isCentered && styles.centered]}>
          {soundNames.map((fileName, index) => (
            <SoundButton
              key={fileName}
              fileName={fileName}
              soundNumber={soundNames.length > 1 ? index + 1 : undefined}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { alignSelf: 'stretch', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1 },
  sounds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centered: { justifyContent: 'center' },
});
