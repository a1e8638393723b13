import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { radii, sizes } from '@/constants/theme';
import { useImageSize } from '@/hooks/cards/use-image-size';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { OcclusionMask } from '@/lib/cards/render-card';

import { ImageViewer } from './ImageViewer';
import { MaskedImage } from './MaskedImage';

const MAX_VIEWPORT_HEIGHT_FRACTION = 0.4;
/** Keeps an icon or a flag from filling the card as a blur. */
const MAX_ENLARGEMENT = 2;

type Props = { fileName: string; masks: OcclusionMask[] };

/** An image at its own aspect ratio, which opens full screen on a press. */
export function CardImage({ fileName, masks }: Props): ReactNode {
  const { t } = useTranslation();
  const viewport = useViewport();
  const [size, recordSize] = useImageSize(fileName);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const aspectRatio = size.width / size.height;
  const maxHeight = Math.min(
    viewport.height * MAX_VIEWPORT_HEIGHT_FRACTION,
    Math.max(size.height * MAX_ENLARGEMENT, sizes.touchTarget),
  );

  return (
    <>
      <ScalePressable
        aria-label={t('cards.image.enlarge')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.button, { maxWidth: maxHeight * aspectRatio }]}
      >
        <MaskedImage
          fileName={fileName}
          masks={masks}
          onLoad={recordSize}
          style={[styles.image, { aspectRatio }]}
        />
      </ScalePressable>
      {isViewerOpen && (
        <ImageViewer
          fileName={fileName}
          masks={masks}
          size={size}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', alignSelf: 'center' },
  image: { width: '100%', borderRadius: radii.control },
});
