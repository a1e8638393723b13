import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';
import { useTheme } from '@/hooks/ui/use-theme';

import { FieldError } from './FieldError';

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInput | null>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  style,
  ref,
  ...inputProps
}: Props): ReactNode {
  const { accent, translucentFill } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? applyOpacity(accent, 0.6) : colors.border;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  function handleFocus(): void {
    setIsFocused(true);
    // iOS ignores `selectTextOnFocus` under `autoFocus`, so typing would append to the old value.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    }
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" style={styles.label}>
          {label}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textTertiary}
        cursorColor={accent}
        selectionColor={applyOpacity(accent, 0.5)}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { backgroundColor: translucentFill, borderColor: error ? colors.danger : borderColor },
          style,
        ]}
        {...inputProps}
      />
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { marginHorizontal: spacing.xs },
  input: {
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 120,
    lineHeight: textVariants.body.lineHeight,
    paddingVertical: spacing.lg,
    borderRadius: radii.panel,
    textAlignVertical: 'top',
  },
});
