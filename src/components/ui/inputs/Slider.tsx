import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { colors, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { stepNumber } from '@/lib/number/step-number';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Fires during a drag. Keep the value in memory here. */
  onChange: (value: number) => void;
  /** Fires when a drag ends. Persist the value here. */
  onChangeEnd?: (value: number) => void;
  color?: string;
  isDisabled?: boolean;
};

/** The wrapper serves screen readers, because VoiceOver cannot adjust the native slider. */
export function Slider({
  label,
  value,
  min,
  max,
  step,
  onChange,
  onChangeEnd,
  color,
  isDisabled,
}: Props): ReactNode {
  const { accent } = useTheme();

  function adjustValue({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const nextValue = stepNumber(value, actionName === 'increment' ? 1 : -1, { min, max, step });
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuenow={Math.round(value)}
      aria-valuetext={value.toLocaleString('en')}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={isDisabled ? undefined : adjustValue}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={isDisabled}
          onValueChange={onChange}
          onSlidingComplete={onChangeEnd}
          tapToSeek
          thumbSize={24}
          minimumTrackTintColor={isDisabled ? colors.track : (color ?? accent)}
          maximumTrackTintColor={colors.track}
          thumbTintColor={isDisabled ? colors.textTertiary : colors.text}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
