import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import { FONT_SCALE_KEY } from './storage-keys';

/** On a phone, a multi-line input grows with its content, and a double tap selects no label. */
const PHONE_TEXT_CSS = 'textarea { field-sizing: content; } #root { user-select: none; }';

/** react-native-web builds `Text` and `TextInput` with `forwardRef`. */
type ForwardRefComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = props;
  const { fontFamily, fontSize, lineHeight } = StyleSheet.flatten([style]);
  // The preview draws icons as text, but they keep their size on a phone.
  if (!allowFontScaling || fontFamily?.startsWith('MaterialSymbols')) return props;
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const scaledFont = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [style, scaledFont] };
}

/** react-native-web reports a `fontScale` of 1 and ignores `maxFontSizeMultiplier`. */
function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}

/** Applies `PHONE_TEXT_CSS`, and the text scale stored at `FONT_SCALE_KEY`. */
export function emulatePhoneText(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_TEXT_CSS;
  document.head.append(styleElement);

  const fontScale = localStorage.getItem(FONT_SCALE_KEY);
  if (fontScale) applyFontScale(Number(fontScale));
}
