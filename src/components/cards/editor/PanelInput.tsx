import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { applyOpacity, colors, sizes } from '@/constants/theme';
import { fonts, textVariants } from '@/constants/typography';
import { useTheme } from '@/hooks/ui/use-theme';

type Props = TextInputProps & { 'aria-label': string; ref?: Ref<TextInput> };

/** A text input without a frame, for a panel that provides the border and the caption. */
export function PanelInput({ style, ...inputProps }: Props): ReactNode {
  const { accent } = useTheme();
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textTertiary}
      cursorColor={accent}
      selectionColor={applyOpacity(accent, 0.5)}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fonts.regular,
    fontSize: textVariants.secondary.fontSize,
    color: colors.text,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
