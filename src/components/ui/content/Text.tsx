import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colors } from '@/constants/theme';
import { getMaxFontScale, textVariants, type TextVariant } from '@/constants/typography';

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'footnote', 'label'];

export function getVariantColor(variant: TextVariant): string {
  return SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
}

type Props = TextProps & { variant?: TextVariant; color?: string; isCentered?: boolean };

export function Text({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(textVariants[variant].fontSize)}
      style={[
        textVariants[variant],
        { color: color ?? getVariantColor(variant) },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
