import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/buttons/Pressable';
import { Text } from '@/components/ui/content/Text';
import { applyOpacity, colors, moduleColors, spacing } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import type { PassageWord } from '@/lib/memorization/passage';

/** A status with a `maskColor` hides the word. */
const STATUS_COLORS = {
  visible: { textColor: colors.text, maskColor: null },
  peeked: { textColor: moduleColors.study, maskColor: null },
  missed: { textColor: colors.dangerText, maskColor: null },
  hidden: { textColor: colors.text, maskColor: colors.track },
  current: { textColor: colors.text, maskColor: applyOpacity(moduleColors.study, 0.45) },
  currentMissed: { textColor: colors.text, maskColor: applyOpacity(colors.danger, 0.7) },
};

export type WordStatus = keyof typeof STATUS_COLORS;

type Props = {
  word: PassageWord;
  status: WordStatus;
  variant: TextVariant;
  isRightToLeft: boolean;
  /** The accessible name of a hidden word. */
  maskLabel: string;
  onPressMask?: (word: PassageWord) => void;
};

/** A word and its punctuation. A hidden word keeps its size, so the text never reflows. */
export const WordCell = memo(function WordCell({
  word,
  status,
  variant,
  isRightToLeft,
  maskLabel,
  onPressMask,
}: Props): ReactNode {
  const { textColor, maskColor } = STATUS_COLORS[status];
  const isHidden = maskColor !== null;
  const spaceStyle = isRightToLeft ? styles.spaceLeft : styles.spaceRight;

  return (
    <View style={[styles.cell, isRightToLeft && styles.reversed, word.hasSpaceAfter && spaceStyle]}>
      {word.prefix !== '' && (
        <Text variant={variant} style={styles.prefix}>
          {word.prefix}
        </Text>
      )}
      <View style={styles.word}>
        <Text
          aria-hidden={isHidden}
          variant={variant}
          color={textColor}
          isCentered={word.text.length === 1}
          style={[isHidden && styles.transparent, status === 'missed' && styles.underlined]}
        >
          {word.text}
        </Text>
        {isHidden && (
          <Pressable
            isRepeatable
            role="button"
            aria-label={maskLabel}
            disabled={!onPressMask}
            hitSlop={spacing.sm}
            onPress={() => onPressMask?.(word)}
            style={[styles.mask, { backgroundColor: maskColor }]}
          />
        )}
      </View>
      {word.suffix !== '' && (
        <Text variant={variant} style={styles.suffix}>
          {word.suffix}
        </Text>
      )}
    </View>
  );
});

const SPACE_WIDTH = 6;

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', maxWidth: '100%' },
  reversed: { flexDirection: 'row-reverse' },
  spaceLeft: { marginLeft: SPACE_WIDTH },
  spaceRight: { marginRight: SPACE_WIDTH },
  prefix: { flexShrink: 1 },
  word: { flexShrink: 1, minWidth: spacing.md },
  suffix: { flexShrink: 1, alignSelf: 'flex-end' },
  transparent: { opacity: 0 },
  underlined: { textDecorationLine: 'underline' },
  mask: { ...StyleSheet.absoluteFill, marginVertical: spacing.xxs, borderRadius: spacing.sm },
});
