import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { fonts, textVariants } from '@/constants/typography';
import { useTheme } from '@/hooks/ui/use-theme';

export type Option<Value> = { label: string; value: Value };

export type OptionPickerProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type Props<Value> = OptionPickerProps<Value> & { style?: StyleProp<TextStyle> };

/** The platform's picker: a wheel on iOS, and a field that opens a dialog on Android. */
export function OptionPicker<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  const { tint } = useTheme();

  function selectOption(optionIndex: number): void {
    const option = options[optionIndex];
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={options.findIndex((option) => option.value === value)}
      onValueChange={(_, optionIndex) => selectOption(optionIndex)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={styles.wheelItem}
      style={[Platform.OS !== 'ios' && [styles.field, { backgroundColor: tint }], style]}
    >
      {options.map((option, optionIndex) => (
        <Picker.Item
          key={optionIndex}
          label={option.label}
          value={optionIndex}
          color={colors.text}
        />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  wheelItem: {
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textVariants.lead.fontSize,
  },
  field: {
    ...textVariants.bodyStrong,
    minHeight: sizes.rowHeight,
    paddingHorizontal: spacing.md,
    borderWidth: 0,
    borderRadius: radii.control,
    color: colors.text,
  },
});
