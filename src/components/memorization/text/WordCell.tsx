import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainCardText } from '@/components/cards/PlainCardText';
import { Pressable } from '@/components/ui/buttons/Pressable';
import { Text } from '@/components/ui/content/Text';
import { applyOpacity, colors, moduleColors, sizes, spacing } from '@/constants/theme';
import { getMaxFontScale, textVariants, type TextVariant } from '@/constants/typography';
import { applyDirection } from '@/lib/memorization/bidi-runs';
import type { PassageCell } from '@/lib/memorization/passage';

/** The gap between words at the default text size. */
const SPACE_WIDTH = 6;

/** A status with a `maskColor` hides the word. */
const STATUS_COLORS = {
  visible: { textColor: colors.text, maskColor: null },
  untested: { textColor: colors.textSecondary, maskColor: null },
  peeked: { textColor: moduleColors.study, maskColor: null },
  missed: { textColor: colors.dangerText, maskColor: null },
  previouslyMissed: { textColor: colors.warning, maskColor: null },
  hidden: { textColor: colors.text, maskColor: colors.track },
  current: { textColor: colors.text, maskColor: applyOpacity(moduleColors.study, 0.45) },
  currentMissed: { textColor: colors.text, maskColor: applyOpacity(colors.danger, 0.7) },
};

export type WordStatus = keyof typeof STATUS_COLORS;

type Props = {
  cell: PassageCell;
  status: WordStatus;
  variant: TextVariant;
  /** The system's text scale. */
  fontScale: number;
  isRightToLeft: boolean;
  /** The accessible name of a hidden word. */
  gapLabel: string;
  onPressGap?: (word: PassageCell) => void;
};

/** A hidden word keeps its size, so revealing it never reflows the text. */
function Word({ cell, status, variant, gapLabel, onPressGap }: Props): ReactNode {
  const { textColor, maskColor } = STATUS_COLORS[status];
  const isHidden = maskColor !== null;
  const isUnderlined = status === 'missed' || status === 'previouslyMissed';
  const text = (
    <Text
      aria-hidden={isHidden}
      variant={variant}
      color={textColor}
      style={[styles.shrinking, isHidden && styles.transparent, isUnderlined && styles.underlined]}
    >
      {cell.text}
    </Text>
  );
  if (!isHidden && status !== 'peeked') return text;

  const gap = (
    <View style={styles.gap}>
      {text}
      {isHidden && <View style={[styles.mask, { backgroundColor: maskColor }]} />}
    </View>
  );
  return (
    <Pressable
      isRepeatable
      role="button"
      aria-label={isHidden ? gapLabel : cell.text}
      disabled={!onPressGap}
      onPress={() => onPressGap?.(cell)}
      style={[styles.shrinking, onPressGap && styles.target]}
    >
      {gap}
    </Pressable>
  );
}

export const WordCell = memo(function WordCell(props: Props): ReactNode {
  const { cell, variant, fontScale, isRightToLeft, onPressGap } = props;
  const { kind, text, prefix, suffix, hasSpaceAfter } = cell;
  const maxFontScale = getMaxFontScale(textVariants[variant].fontSize);
  const spaceWidth = SPACE_WIDTH * Math.min(fontScale, maxFontScale);

  function renderPunctuation(punctuation: string): ReactNode {
    if (punctuation === '') return null;
    return (
      <Text variant={variant} style={styles.punctuation}>
        {applyDirection(punctuation, isRightToLeft)}
      </Text>
    );
  }

  return (
    <View
      style={[
        styles.cell,
        onPressGap && styles.tallCell,
        isRightToLeft && styles.reversed,
        hasSpaceAfter && (isRightToLeft ? { marginLeft: spaceWidth } : { marginRight: spaceWidth }),
      ]}
    >
      {renderPunctuation(prefix)}
      {kind === 'word' && <Word {...props} />}
      {kind === 'stageDirection' && <Word {...props} variant="secondary" />}
      {kind === 'formula' && (
        <PlainCardText text={text} variant={variant} style={styles.shrinking} />
      )}
      {renderPunctuation(suffix)}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  tallCell: { minHeight: sizes.touchTarget },
  reversed: { flexDirection: 'row-reverse' },
  shrinking: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  punctuation: { maxWidth: '100%' },
  transparent: { opacity: 0 },
  underlined: { textDecorationLine: 'underline' },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  gap: { minWidth: spacing.xl, alignItems: 'center' },
  mask: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: 1,
    marginVertical: spacing.xxs,
    borderRadius: spacing.sm,
  },
});
