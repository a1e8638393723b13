import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { fonts } from '@/constants/typography';

const FONT_SOURCES = {
  [fonts.light]: Inter_300Light,
  [fonts.regular]: Inter_400Regular,
  [fonts.semiBold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  [fonts.extraBold]: Inter_800ExtraBold,
};

type Props = { children: ReactNode };

/** Loads the fonts that a native build embeds, and that the browser and Expo Go lack. */
export function FontLoader({ children }: Props): ReactNode {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  const isLoading = !hasLoadedFonts && fontError === null;
  // Only a browser redraws mounted text when its font arrives.
  return isLoading && Platform.OS !== 'web' ? null : children;
}
