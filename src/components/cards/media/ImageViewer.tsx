import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useZoom } from '@/hooks/cards/use-zoom';
import type { OcclusionMask } from '@/lib/cards/render-card';
import { fitImageSize, type ImageSize } from '@/lib/media/image-size';

import { ArrowButtons } from './ArrowButtons';
import { FullScreenOverlay } from './FullScreenOverlay';
import { MaskedImage } from './MaskedImage';

type Props = { fileName: string; masks: OcclusionMask[]; size: ImageSize; onClose: () => void };

/** Shows an image full screen with zoom. Its masks stay in place. */
export function ImageViewer({ fileName, masks, size, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const fittedSize = fitImageSize(size, frameSize);
  const zoom = useZoom(fittedSize, frameSize);

  return (
    <FullScreenOverlay label={t('cards.image.title')} onClose={onClose}>
      <View style={styles.bar}>
        <IconButton symbol={icons.close} label={t('cards.image.close')} onPress={onClose} />
        <View style={styles.spacer} />
        <IconButton
          symbol={icons.zoomOut}
          label={t('cards.image.zoomOut')}
          isDisabled={!zoom.canZoomOut}
          isRepeatable
          onPress={zoom.zoomOut}
        />
        <IconButton
          symbol={icons.zoomIn}
          label={t('cards.image.zoomIn')}
          isDisabled={!zoom.canZoomIn}
          isRepeatable
          onPress={zoom.zoomIn}
        />
      </View>
      <GestureDetector gesture={zoom.gesture}>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setFrameSize({ width: layout.width, height: layout.height })
          }
          style={styles.frame}
        >
          <Animated.View style={zoom.contentStyle}>
            <MaskedImage fileName={fileName} masks={masks} style={fittedSize} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.bar}>
        {zoom.canZoomOut ? (
          <ArrowButtons
            getLabel={(directionName) => t(`cards.image.pan.${directionName}`)}
            onPress={zoom.panToward}
          />
        ) : (
          <Text variant="footnote">{t('cards.image.zoomHint')}</Text>
        )}
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingHorizontal: sizes.screenMargin,
  },
  spacer: { flex: 1 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
