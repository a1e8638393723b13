import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/content/Text';
import { getMaxFontScale, textVariants } from '@/constants/typography';
import { clampNumber } from '@/lib/number/clamp-number';
import { getMaxFontSize } from '@/lib/text/max-font-size';

/** Leaves room for quotation marks, and for a word that is wider than its estimate. */
const USABLE_WIDTH_FRACTION = 0.9;

type Props = ComponentProps<typeof Text> & { lineWidth: number; children: string };

/** A title can contain a set's name. It scales only while its longest word fits `lineWidth`. */
export function OverlayTitle({ lineWidth, ...textProps }: Props): ReactNode {
  const { fontSize } = textVariants.heading;
  const maxFontSize = getMaxFontSize(textProps.children, USABLE_WIDTH_FRACTION * lineWidth);
  return (
    <Text
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={clampNumber(maxFontSize / fontSize, 1, getMaxFontScale(fontSize))}
      {...textProps}
    />
  );
}
