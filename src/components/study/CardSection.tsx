import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { spacing } from '@/constants/theme';
import { fonts, textVariants, type TextVariant } from '@/constants/typography';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { CardSides } from '@/lib/study/card-sides';

type SectionKind = keyof CardSides;
type TextLength = 'short' | 'medium' | 'long';

const TEXT_VARIANTS: Record<SectionKind, Record<TextLength, TextVariant>> = {
  prompt: { short: 'title', medium: 'heading', long: 'bodyStrong' },
  answer: { short: 'lead', medium: 'lead', long: 'body' },
  firstLetters: { short: 'title', medium: 'lead', long: 'body' },
};

/** Characters per point of content width: 70 and 245 characters on a 390-point phone. */
const MAX_SHORT_DENSITY = 0.2;
const MAX_MEDIUM_DENSITY = 0.7;
const TABLET_SCALE = 1.35;
const FIRST_LETTERS_LINE_HEIGHT_RATIO = 1.6;

function classifyLength(text: string, contentWidth: number): TextLength {
  const density = text.length / contentWidth;
  if (density <= MAX_SHORT_DENSITY) return 'short';
  return density <= MAX_MEDIUM_DENSITY ? 'medium' : 'long';
}

type Props = { kind: SectionKind; text: string };

/** One labelled part of a card. Longer text gets smaller type. */
export function CardSection({ kind, text }: Props): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, isTablet } = useViewport();
  const isFirstLetters = kind === 'firstLetters';
  const scale = isTablet ? TABLET_SCALE : 1;
  const variant = TEXT_VARIANTS[kind][classifyLength(text, contentWidth / scale)];
  const fontSize = textVariants[variant].fontSize * scale;
  const lineHeight = isFirstLetters
    ? fontSize * FIRST_LETTERS_LINE_HEIGHT_RATIO
    : textVariants[variant].lineHeight * scale;

  return (
    <View style={styles.section}>
      <Text variant="label">{t(`study.card.${kind}`)}</Text>
      <Text
        variant={variant}
        style={[{ fontSize, lineHeight }, isFirstLetters && styles.firstLetters]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  // Inter's second stylistic set distinguishes a capital I from a lowercase l.
  firstLetters: { fontFamily: fonts.semiBold, fontVariant: ['stylistic-two'], letterSpacing: 3 },
});
