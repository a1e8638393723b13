import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { Zoom } from '@/hooks/cards/use-zoom';
import { useViewport } from '@/hooks/ui/use-viewport';

import { ArrowButtons } from './ArrowButtons';

type Props = { zoom: Zoom };

/** The buttons that replace a pinch and a pan. */
export function ZoomControls({ zoom }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const isZoomed = zoom.scale > 1;
  return (
    <View style={[styles.row, { gap: isCompact ? spacing.xxs : spacing.sm }]}>
      <IconButton
        symbol={icons.zoomOut}
        label={t('cards.image.zoomOut')}
        isDisabled={!isZoomed}
        isRepeatable
        onPress={zoom.zoomOut}
      />
      <ArrowButtons
        getLabel={(directionName) => t(`cards.image.pan.${directionName}`)}
        variant="plain"
        isDisabled={!isZoomed}
        onPress={zoom.panToward}
      />
      <IconButton
        symbol={icons.zoomIn}
        label={t('cards.image.zoomIn')}
        isDisabled={!zoom.canZoomIn}
        isRepeatable
        onPress={zoom.zoomIn}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'center' } });
