import type { ComponentProps } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { getVariantColor, type Text } from '@/components/ui/content/Text';
import { getMaxFontScale, textVariants } from '@/constants/typography';

export type FlowTextProps = Pick<
  ComponentProps<typeof Text>,
  'variant' | 'color' | 'isCentered' | 'numberOfLines' | 'maxFontSizeMultiplier' | 'style'
>;

/** The style of each word. Its sizes include the system's text scale, so that formulas match. */
export type FlowFont = Required<Pick<TextStyle, 'color' | 'fontSize' | 'lineHeight'>> &
  Pick<TextStyle, 'fontFamily' | 'fontVariant' | 'letterSpacing' | 'textAlign'>;

type FlowStyle = { font: FlowFont; containerStyle: ViewStyle };

/** Divides the props of a `Text` into the font of the words and the layout of their container. */
export function resolveFlowStyle(
  {
    variant = 'body',
    color: colorProp,
    isCentered = false,
    maxFontSizeMultiplier,
    style,
  }: FlowTextProps,
  systemFontScale: number,
): FlowStyle {
  const variantStyle = textVariants[variant];
  const {
    color = colorProp ?? getVariantColor(variant),
    fontSize = variantStyle.fontSize,
    lineHeight = variantStyle.lineHeight,
    fontFamily,
    fontVariant,
    letterSpacing,
    textAlign,
    ...containerStyle
  } = StyleSheet.flatten<TextStyle>([variantStyle, style]);
  const scale = Math.min(
    systemFontScale,
    maxFontSizeMultiplier ?? getMaxFontScale(variantStyle.fontSize),
  );

  return {
    font: {
      color,
      fontFamily,
      fontVariant,
      letterSpacing,
      textAlign: isCentered ? 'center' : textAlign,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
    },
    containerStyle: containerStyle as ViewStyle,
  };
}
