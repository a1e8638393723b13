import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { applyOpacity, colors, spacing } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import { useTheme } from '@/hooks/ui/use-theme';
import { parseDecimal } from '@/lib/number/parse-decimal';
import { stepNumber, type NumberRange } from '@/lib/number/step-number';

import { FieldError } from './FieldError';

type Props = {
  /** The accessible name of the field. */
  label: string;
  /** The text under the number, such as "grams of coffee". */
  caption: string;
  /** The number as typed. The caller parses it with `parseDecimal` and supplies `error`. */
  text: string;
  onChangeText: (text: string) => void;
  range: NumberRange;
  error?: string;
  /** Further controls inside the panel, such as presets. */
  children?: ReactNode;
};

/** A panel with a large editable number between a minus and a plus button. */
export function NumberStepper({
  label,
  caption,
  text,
  onChangeText,
  range,
  error,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const value = parseDecimal(text);

  return (
    <BlurSurface style={styles.panel}>
      <View style={styles.row}>
        <IconButton
          symbol={icons.subtract}
          label={t('common.decrease', { label })}
          isDisabled={value === range.min}
          isRepeatable
          onPress={() => onChangeText(String(stepNumber(value, -1, range)))}
        />
        <View style={styles.field}>
          <TextInput
            aria-label={label}
            value={text}
            onChangeText={onChangeText}
            inputMode="decimal"
            returnKeyType="done"
            keyboardAppearance="dark"
            selectTextOnFocus
            allowFontScaling={false}
            cursorColor={accent}
            selectionColor={applyOpacity(accent, 0.5)}
            style={[styles.input, error !== undefined && styles.invalidInput]}
          />
          <Text variant="caption" isCentered maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
        </View>
        <IconButton
          symbol={icons.add}
          label={t('common.increase', { label })}
          isDisabled={value === range.max}
          isRepeatable
          onPress={() => onChangeText(String(stepNumber(value, 1, range)))}
        />
      </View>
      {error && <FieldError message={error} />}
      {children}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  input: {
    height: 64,
    padding: 0,
    includeFontPadding: false,
    fontFamily: fonts.light,
    fontSize: 52,
    color: colors.text,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalidInput: { color: colors.dangerText },
});
