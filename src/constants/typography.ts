import { Platform, type TextStyle } from 'react-native';

/**
 * The fonts that `app.config.js` embeds. iOS knows each by its PostScript name and Android by its
 * file name. Android ignores `fontWeight` for them.
 */
export const fonts = {
  light: Platform.select({ ios: 'Inter-Light', default: 'Inter_300Light' }),
  regular: Platform.select({ ios: 'Inter-Regular', default: 'Inter_400Regular' }),
  semiBold: Platform.select({ ios: 'Inter-SemiBold', default: 'Inter_600SemiBold' }),
  bold: Platform.select({ ios: 'Inter-Bold', default: 'Inter_700Bold' }),
  extraBold: Platform.select({ ios: 'Inter-ExtraBold', default: 'Inter_800ExtraBold' }),
};

export const textVariants = {
  numeral: {
    fontFamily: fonts.light,
    fontSize: 64,
    lineHeight: 76,
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  lead: { fontFamily: fonts.regular, fontSize: 22, lineHeight: 31, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.15 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  caption: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Returns the largest system text scale for `fontSize`. Large text scales less, as on iOS. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize > textVariants.title.fontSize) return 1;
  return fontSize >= textVariants.heading.fontSize ? 1.5 : 2;
}
