import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { colors } from '@/constants/theme';
import type { OcclusionBox } from '@/lib/cards/card-content';
import type { OcclusionMask } from '@/lib/cards/render-card';

import { StoredImage } from './StoredImage';

/** Positions a view over the region `box` of its parent. */
export function getBoxStyle({ x, y, width, height }: OcclusionBox): ViewStyle {
  return {
    position: 'absolute',
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * width}%`,
    height: `${100 * height}%`,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  };
}

type Props = Pick<ComponentProps<typeof StoredImage>, 'fileName' | 'onLoad' | 'style'> & {
  masks: OcclusionMask[];
};

/** A stored image under its occlusion masks. */
export function MaskedImage({ masks, ...imageProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <StoredImage
      // Filling keeps each mask on its label before the aspect ratio is known.
      contentFit={masks.length > 0 ? 'fill' : 'contain'}
      missingLabel={t('cards.image.missing')}
      {...imageProps}
    >
      {masks.map((mask, index) => (
        <View key={index} style={[getBoxStyle(mask), styles[mask.state]]}>
          {mask.state === 'asked' && (
            <Text variant="button" color={colors.onAccent} allowFontScaling={false}>
              ?
            </Text>
          )}
        </View>
      ))}
    </StoredImage>
  );
}

const styles = StyleSheet.create({
  covered: { backgroundColor: colors.occlusionMask },
  asked: { zIndex: 1, backgroundColor: colors.occlusionHighlight },
  revealed: {
    zIndex: 1,
    outlineWidth: 2.5,
    outlineStyle: 'solid',
    outlineColor: colors.occlusionHighlight,
  },
});
