import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import type { Option } from './OptionPicker';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { accent } = useTheme();
  return (
    <BlurSurface role="radiogroup" aria-label={label} radius={radii.card} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: accent }]}
          >
            <Text
              variant="caption"
              color={isSelected ? colors.onAccent : undefined}
              maxFontSizeMultiplier={1.4}
              isCentered
            >
              {option.label}
            </Text>
          </ScalePressable>
        );
      })}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', padding: spacing.xxs },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
