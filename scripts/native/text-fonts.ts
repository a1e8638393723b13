/** The files that both native projects must embed for `src/constants/typography.ts`. */
export const TEXT_FONT_FILE_NAMES = [
  'Inter_300Light.ttf',
  'Inter_400Regular.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'Inter_800ExtraBold.ttf',
];
