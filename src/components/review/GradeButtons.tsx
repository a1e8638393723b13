import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { applyOpacity, colors, moduleColors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { roundInterval } from '@/lib/srs/round-interval';
import { calculateIntervalDays } from '@/lib/srs/schedule-review';
import { GRADES, type Grade, type SrsState } from '@/lib/srs/types';

const MAX_FONT_SCALE = 1.5;

const GRADE_COLORS: Record<Grade, string> = {
  again: colors.dangerText,
  hard: colors.warning,
  good: moduleColors.study,
  easy: moduleColors.pacer,
};

type Props = { srsState: SrsState; onGrade: (grade: Grade) => void };

function GradeButton({ srsState, onGrade, grade }: Props & { grade: Grade }): ReactNode {
  const { t } = useTranslation();
  const { translucentFill } = useTheme();
  const { isLargeText } = useViewport();
  const color = GRADE_COLORS[grade];
  const label = t(`review.grades.${grade}`);
  const { unit, count } = roundInterval(calculateIntervalDays(srsState, grade));

  return (
    <ScalePressable
      aria-label={`${label}, ${t(`review.intervals.${unit}`, { count })}`}
      onPress={() => onGrade(grade)}
      style={[
        styles.button,
        isLargeText && styles.halfWidthButton,
        { backgroundColor: translucentFill },
      ]}
    >
      <View
        style={[
          styles.tint,
          { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.45) },
        ]}
      >
        <Text variant="button" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
          {label}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
          {t(`review.shortIntervals.${unit}`, { count })}
        </Text>
      </View>
    </ScalePressable>
  );
}

/** The four grades, each with the interval that it would give. */
export function GradeButtons(props: Props): ReactNode {
  return (
    <View style={styles.row}>
      {GRADES.map((grade) => (
        <GradeButton key={grade} grade={grade} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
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
