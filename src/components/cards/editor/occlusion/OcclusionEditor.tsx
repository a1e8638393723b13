import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FullScreenOverlay } from '@/components/cards/media/FullScreenOverlay';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useImageSize } from '@/hooks/cards/use-image-size';
import { useZoom } from '@/hooks/cards/use-zoom';
import type { OcclusionBox } from '@/lib/cards/card-content';
import { createBox } from '@/lib/cards/editor/occlusion-boxes';
import { findUnusedNumber } from '@/lib/cards/editor/variant-numbers';

import { BoxControls } from './BoxControls';
import { OcclusionCanvas } from './OcclusionCanvas';

type Props = {
  fileName: string;
  boxes: OcclusionBox[];
  /** A new box never takes the variant, and with it the schedule, of one of these. */
  savedBoxes: OcclusionBox[];
  onChange: (boxes: OcclusionBox[]) => void;
  onClose: () => void;
};

/** Draws, moves, resizes and deletes the boxes of an image. Open while mounted. */
export function OcclusionEditor({
  fileName,
  boxes,
  savedBoxes,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const [imageSize, recordImageSize] = useImageSize(fileName);
  // One finger draws, so two pan.
  const zoom = useZoom(imageSize, 2);
  const selectedBox = boxes[selectedIndex];
  const variants = new Set(boxes.map(({ variant }) => variant));
  const newVariant = findUnusedNumber([...variants, ...savedBoxes.map(({ variant }) => variant)]);

  function saveBox(index: number, box: OcclusionBox): void {
    onChange([...boxes.slice(0, index), box, ...boxes.slice(index + 1)]);
  }

  function addBox(): void {
    saveBox(boxes.length, createBox(newVariant, zoom.getImagePoint(), zoom.scale));
    setSelectedIndex(boxes.length);
  }

  function deleteSelectedBox(): void {
    onChange(boxes.filter((box) => box !== selectedBox));
    setSelectedIndex(-1);
  }

  return (
    <FullScreenOverlay label={t('cards.occlusion.title')} onClose={onClose}>
      <SessionHeader
        title={t('cards.occlusion.title')}
        subtitle={t('cards.occlusion.cardCount', { count: variants.size })}
        onClose={onClose}
      >
        <IconButton
          symbol={icons.trash}
          label={t('cards.occlusion.delete')}
          isDisabled={!selectedBox}
          onPress={deleteSelectedBox}
        />
      </SessionHeader>
      <OcclusionCanvas
        fileName={fileName}
        boxes={boxes}
        selectedIndex={selectedIndex}
        newVariant={newVariant}
        zoom={zoom}
        onLoadImage={recordImageSize}
        onSelect={setSelectedIndex}
        onSaveBox={saveBox}
      />
      <View style={styles.footer}>
        <BoxControls
          zoom={zoom}
          box={selectedBox}
          onChange={(box) => saveBox(selectedIndex, box)}
        />
        <ButtonRow>
          <Button
            label={t('cards.occlusion.add')}
            symbol={icons.add}
            variant="secondary"
            onPress={addBox}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
});
