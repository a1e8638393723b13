import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBoxStyle } from '@/components/cards/media/MaskedImage';
import { Pressable } from '@/components/ui/buttons/Pressable';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import type { OcclusionBox } from '@/lib/cards/card-content';

const HANDLE_SIZE = 14;
const HANDLE_INSET = -HANDLE_SIZE / 2;
const HANDLE_POSITIONS = [
  { top: HANDLE_INSET, left: HANDLE_INSET },
  { top: HANDLE_INSET, right: HANDLE_INSET },
  { bottom: HANDLE_INSET, left: HANDLE_INSET },
  { bottom: HANDLE_INSET, right: HANDLE_INSET },
];

type Props = {
  box: OcclusionBox;
  boxNumber: number;
  /** The zoom, under which the border and the handles keep their size. */
  scale: number;
  isSelected: boolean;
  onPress: () => void;
};

/** A translucent box, so that the label under it stays readable. */
export function EditableBox({ box, boxNumber, scale, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('cards.occlusion.box', {
    boxNumber,
    x: Math.round(100 * box.x),
    y: Math.round(100 * box.y),
    width: Math.round(100 * box.width),
    height: Math.round(100 * box.height),
  });
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={spacing.sm / scale}
      onPress={onPress}
      style={[
        getBoxStyle(box),
        styles.box,
        isSelected && styles.selected,
        { borderWidth: 2 / scale, borderRadius: 4 / scale },
      ]}
    >
      {isSelected &&
        HANDLE_POSITIONS.map((position, index) => (
          <View
            key={index}
            style={[styles.handle, position, { transform: [{ scale: 1 / scale }] }]}
          />
        ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    borderColor: colors.occlusionMask,
    backgroundColor: applyOpacity(colors.occlusionMask, 0.45),
  },
  selected: {
    zIndex: 1,
    borderColor: colors.occlusionHighlight,
    backgroundColor: applyOpacity(colors.occlusionHighlight, 0.35),
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.occlusionHighlight,
    backgroundColor: colors.imageBacking,
  },
});
