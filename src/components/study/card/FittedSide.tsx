import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSideView } from '@/components/cards/CardSideView';
import { colors, spacing } from '@/constants/theme';
import { fonts, getMaxFontScale, textVariants, type TextVariant } from '@/constants/typography';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { CardSide } from '@/lib/cards/render-card';
import { clampNumber } from '@/lib/number/clamp-number';
import { getMaxFontSize } from '@/lib/text/max-font-size';

/** `secondary` is for a prompt above its answer. */
type Emphasis = 'primary' | 'secondary' | 'firstLetters';
type TextLength = 'term' | 'short' | 'medium' | 'long';

const TEXT_VARIANTS: Record<Emphasis, Record<TextLength, TextVariant>> = {
  primary: { term: 'title', short: 'title', medium: 'lead', long: 'body' },
  secondary: { term: 'heading', short: 'bodyStrong', medium: 'body', long: 'secondary' },
  firstLetters: { term: 'title', short: 'title', medium: 'lead', long: 'body' },
};

/** Characters per point of content width: 21, 56 and 245 characters on a 390-point phone. */
const MAX_TERM_DENSITY = 0.06;
const MAX_SHORT_DENSITY = 0.16;
const MAX_MEDIUM_DENSITY = 0.7;
const TERM_SCALE = 1.2;
const TABLET_SCALE = 1.35;
const MIN_FONT_SIZE = textVariants.secondary.fontSize;
const PANEL_PADDING = 2 * spacing.xl;

function classifyLength({ text, media }: CardSide, contentWidth: number): TextLength {
  const density = text.length / contentWidth;
  if (density > MAX_MEDIUM_DENSITY) return 'long';
  if (density > MAX_SHORT_DENSITY || text.includes('\n')) return 'medium';
  if (density <= MAX_TERM_DENSITY) return media.length > 0 ? 'short' : 'term';
  return media.length > 0 ? 'medium' : 'short';
}

function isShort(length: TextLength): boolean {
  return length === 'term' || length === 'short';
}

type Props = {
  side: CardSide;
  emphasis?: Emphasis;
  /** The side under this one. When it is long, a short `side` takes its size and alignment. */
  answerSide?: CardSide;
};

/** One side of a card. Short text is large and centered; long text is smaller and left-aligned. */
export function FittedSide({ side, emphasis = 'primary', answerSide = side }: Props): ReactNode {
  const { contentWidth, isTablet } = useViewport();
  const deviceScale = isTablet ? TABLET_SCALE : 1;
  const ownLength = classifyLength(side, contentWidth / deviceScale);
  const answerLength = classifyLength(answerSide, contentWidth / deviceScale);
  const length = isShort(ownLength) && !isShort(answerLength) ? answerLength : ownLength;
  const variant = TEXT_VARIANTS[emphasis][length];
  const { fontSize, lineHeight } = textVariants[variant];
  const maxFontSize = getMaxFontSize(side.text, contentWidth - PANEL_PADDING);
  const scale = Math.min(
    deviceScale * (length === 'term' && emphasis === 'primary' ? TERM_SCALE : 1),
    Math.max(maxFontSize, MIN_FONT_SIZE) / fontSize,
  );
  // Enlarged text stops growing before a word breaks. Long text follows the system's text scale.
  const maxFontScale = getMaxFontScale(fontSize);
  const fittingFontScale = clampNumber(maxFontSize / (fontSize * scale), 1, maxFontScale);

  return (
    <View>
      <CardSideView
        side={side}
        variant={variant}
        color={emphasis === 'secondary' ? colors.textSecondary : colors.text}
        maxFontSizeMultiplier={length === 'long' ? maxFontScale : fittingFontScale}
        isCentered={isShort(length)}
        style={[
          { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
          variant === 'title' && { fontFamily: fonts.bold, lineHeight: 1.3 * fontSize * scale },
          emphasis === 'firstLetters' && styles.firstLetters,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Inter's second stylistic set distinguishes a capital I from a lowercase l.
  firstLetters: { fontFamily: fonts.semiBold, fontVariant: ['stylistic-two'], letterSpacing: 3 },
});
