import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { applyOpacity, colors, moduleColors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { roundInterval } from '@/lib/srs/round-interval';
import type { Grade } from '@/lib/srs/types';

const TEXT_PROPS = { maxFontSizeMultiplier: 1.5, isCentered: true };

const GRADE_COLORS: Record<Grade, string> = {
  again: colors.dangerText,
  hard: colors.warning,
  good: moduleColors.study,
  easy: moduleColors.pacer,
};

type Props = { grade: Grade; intervalDays: number; isSuggested: boolean; onPress: () => void };

export function GradeButton({ grade, intervalDays, isSuggested, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { translucentFill } = useTheme();
  const { isLargeText } = useViewport();
  const color = GRADE_COLORS[grade];
  const label = t(`review.grades.${grade}`);
  const { unit, count } = roundInterval(intervalDays);
  const tintColors = {
    backgroundColor: isSuggested ? color : applyOpacity(color, 0.1),
    borderColor: applyOpacity(color, 0.45),
  };

  return (
    <ScalePressable
      aria-label={`${label}, ${t(`review.intervals.${unit}`, { count })}`}
      onPress={onPress}
      style={[
        styles.button,
        isLargeText && styles.halfWidthButton,
        { backgroundColor: translucentFill },
      ]}
    >
      <View style={[styles.tint, tintColors]}>
        <Text variant="button" color={isSuggested ? colors.onAccent : color} {...TEXT_PROPS}>
          {label}
        </Text>
        <Text variant="caption" color={isSuggested ? colors.onAccent : undefined} {...TEXT_PROPS}>
          {t(`review.shortIntervals.${unit}`, { count })}
        </Text>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: '20%', borderRadius: radii.control },
  halfWidthButton: { flexBasis: '40%' },
  tint: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.buttonHeight,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
