import { useWindowDimensions } from 'react-native';

import { getMaxFontScale, textVariants } from '@/constants/typography';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getMaxFontSize } from '@/lib/text/max-font-size';

/**
 * Returns the lines that a row's title may take beside `reservedWidth`. When a word of `name` is
 * too wide it returns 1, so that the word is truncated instead of broken.
 */
export function useNameLineCount(name: string, reservedWidth: number): number {
  const { contentWidth, isLargeText } = useViewport();
  const { fontSize } = textVariants.bodyStrong;
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(fontSize));
  if (fontSize * fontScale > getMaxFontSize(name, contentWidth - reservedWidth)) return 1;
  return isLargeText ? 4 : 2;
}
