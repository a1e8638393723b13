import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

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
  return (
    <NativeSlider
      aria-label={label}
      aria-valuenow={Math.round(value)}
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
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget, flexGrow: 0 } });
