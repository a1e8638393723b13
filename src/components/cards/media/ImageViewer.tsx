import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { spacing } from '@/constants/theme';
import { useZoom } from '@/hooks/cards/use-zoom';
import type { OcclusionMask } from '@/lib/cards/render-card';
import type { ImageSize } from '@/lib/media/image-size';

import { FullScreenOverlay } from './FullScreenOverlay';
import { MaskedImage } from './MaskedImage';
import { ZoomControls } from './ZoomControls';

type Props = { fileName: string; masks: OcclusionMask[]; size: ImageSize; onClose: () => void };

/** Shows an image full screen with zoom. Its masks stay in place. */
export function ImageViewer({ fileName, masks, size, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const zoom = useZoom(size, 1);
  const gesture = Gesture.Simultaneous(zoom.pinchGesture, zoom.panGesture, zoom.doubleTapGesture);

  return (
    <FullScreenOverlay label={t('cards.image.title')} onClose={onClose}>
      <SessionHeader
        title={t('cards.image.title')}
        subtitle={t('cards.image.zoomHint')}
        onClose={onClose}
      />
      <GestureDetector gesture={gesture}>
        <View onLayout={zoom.measureFrame} style={styles.frame}>
          <Animated.View style={zoom.contentStyle}>
            <MaskedImage
              fileName={fileName}
              masks={masks}
              style={[styles.image, zoom.fittedSize]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomControls zoom={zoom} />
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    overflow: 'hidden',
  },
  image: { borderRadius: spacing.sm },
});
