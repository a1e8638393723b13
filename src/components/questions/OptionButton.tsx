import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlainCardText } from '@/components/cards/PlainCardText';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { icons } from '@/constants/icons';
import { colors, masteryColors, radii, sizes, spacing } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import { useStableHandler } from '@/hooks/ui/use-stable-handler';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { inlineFormulas } from '@/lib/questions/inline-formulas';

const TEXT_COLORS = {
  open: colors.text,
  correct: masteryColors.known,
  incorrect: masteryColors.learning,
  dimmed: colors.textTertiary,
};

/** Every state but `open` is feedback, which disables the option. */
export type OptionState = keyof typeof TEXT_COLORS;

type Props = {
  text: string;
  /** The letter of a quiz option, to which other options and the explanation may refer. */
  letter?: string;
  role: 'button' | 'radio' | 'checkbox';
  state: OptionState;
  isSelected: boolean;
  textVariant: TextVariant;
  onPress: () => void;
};

export function OptionButton({
  text,
  letter,
  role,
  state,
  isSelected,
  textVariant,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { accent, translucentFill } = useTheme();
  const { isCompact } = useViewport();
  const handlePress = useStableHandler(onPress);
  const color = TEXT_COLORS[state];
  const isMarked = state === 'correct' || state === 'incorrect';
  const openBorderColor = isSelected ? accent : colors.border;
  const borderColor = isMarked ? color : openBorderColor;
  const label = getSpokenText(letter ? `${letter}) ${text}` : text);

  return (
    <ScalePressable
      testID="option"
      role={role}
      aria-label={isMarked ? t(`adaptive.question.optionStates.${state}`, { text: label }) : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={state !== 'open'}
      onPress={handlePress}
      style={[
        styles.option,
        isCompact && styles.compactOption,
        { backgroundColor: translucentFill, borderColor },
        state === 'correct' && styles.correctOption,
      ]}
    >
      {letter && (
        <Text variant="button" color={isMarked ? color : colors.textTertiary}>
          {letter}
        </Text>
      )}
      <View style={styles.text}>
        <PlainCardText text={inlineFormulas(text)} variant={textVariant} color={color} />
      </View>
      <View style={styles.indicator}>
        {isMarked && (
          <Icon symbol={state === 'correct' ? icons.check : icons.close} size={20} color={color} />
        )}
        {state === 'open' && role !== 'button' && <CheckIndicator isChecked={isSelected} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compactOption: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  // A wider border would reflow the text.
  correctOption: { boxShadow: `inset 0 0 0 1px ${masteryColors.known}` },
  text: { flex: 1 },
  indicator: { width: 22, alignItems: 'center' },
});
