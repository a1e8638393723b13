import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrowButtons } from '@/components/cards/media/ArrowButtons';
import { ZoomControls } from '@/components/cards/media/ZoomControls';
import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import { Text } from '@/components/ui/content/Text';
import { sizes, spacing } from '@/constants/theme';
import type { Zoom } from '@/hooks/cards/use-zoom';
import type { OcclusionBox } from '@/lib/cards/card-content';
import { moveBox, resizeBox } from '@/lib/cards/editor/occlusion-boxes';

const MODES = ['move', 'resize'] as const;
/** The distance of one press, as a fraction of the image. */
const STEP_FRACTION = 0.02;

type Props = { zoom: Zoom; box: OcclusionBox | undefined; onChange: (box: OcclusionBox) => void };

/** Adjusts the selected box without a drag. Without one, it explains the gestures and zooms. */
export function BoxControls({ zoom, box, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedMode, setSelectedMode] = useState<(typeof MODES)[number]>('move');
  const adjustBox = selectedMode === 'move' ? moveBox : resizeBox;
  const step = STEP_FRACTION / zoom.scale;

  if (!box) {
    return (
      <View style={styles.controls}>
        <Text variant="footnote" maxFontSizeMultiplier={1.3} isCentered>
          {t('cards.occlusion.instruction')}
        </Text>
        <ZoomControls zoom={zoom} />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      <ChipGroup label={t('cards.occlusion.mode')}>
        {MODES.map((mode) => (
          <Chip
            key={mode}
            label={t(`cards.occlusion.${mode}.label`)}
            isSelected={mode === selectedMode}
            onPress={() => setSelectedMode(mode)}
          />
        ))}
      </ChipGroup>
      <View style={styles.arrows}>
        <ArrowButtons
          getLabel={(directionName) => t(`cards.occlusion.${selectedMode}.${directionName}`)}
          onPress={({ x, y }) => onChange(adjustBox(box, { x: x * step, y: y * step }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Both states have one height, so that selecting a box does not move the image.
  controls: {
    height: 2 * sizes.touchTarget + spacing.md,
    justifyContent: 'center',
    gap: spacing.sm,
  },
  arrows: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
