import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PlainCardText } from '@/components/cards/PlainCardText';
import { Pressable } from '@/components/ui/buttons/Pressable';
import { colors, DISABLED_OPACITY, moduleColors, sizes, spacing } from '@/constants/theme';
import { getSpokenText } from '@/lib/cards/spoken-text';

type LabelProps = { text: string; isDeleted: boolean };

/** Memoized, because every word renders again on each keystroke in a hint. */
const WordLabel = memo(function WordLabel({ text, isDeleted }: LabelProps): ReactNode {
  return (
    <PlainCardText
      text={text}
      color={isDeleted ? colors.onAccent : colors.text}
      numberOfLines={1}
    />
  );
});

type Props = LabelProps & { onPress: () => void };

export function ClozeWord({ text, isDeleted, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={getSpokenText(text)}
      aria-checked={isDeleted}
      onPress={onPress}
      style={({ pressed }) => [styles.word, isDeleted && styles.deleted, pressed && styles.pressed]}
    >
      <WordLabel text={text} isDeleted={isDeleted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  word: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.md,
    backgroundColor: colors.fill,
  },
  deleted: { backgroundColor: moduleColors.study },
  pressed: { opacity: DISABLED_OPACITY },
});
