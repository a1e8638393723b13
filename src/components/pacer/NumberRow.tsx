import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { FieldError } from '@/components/ui/inputs/FieldError';
import { TextField } from '@/components/ui/inputs/TextField';
import { icons } from '@/constants/icons';
import { colors, sizes, spacing } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import { useViewport } from '@/hooks/ui/use-viewport';
import { parseDecimal } from '@/lib/number/parse-decimal';
import { stepNumber, type NumberRange } from '@/lib/number/step-number';

type Props = {
  label: string;
  caption?: string;
  text: string;
  onChangeText: (text: string) => void;
  /** The number that applies while `text` is empty. */
  placeholder?: string;
  range: NumberRange;
  error?: string;
};

/** A list row with an editable number between a minus and a plus button. */
export function NumberRow({
  label,
  caption,
  text,
  onChangeText,
  placeholder = '',
  range,
  error,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const value = parseDecimal(text || placeholder);

  return (
    <View style={styles.container}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.flexible}>
          <Text variant="bodyStrong">{label}</Text>
          {caption && <Text variant="footnote">{caption}</Text>}
        </View>
        <View style={styles.row}>
          <IconButton
            symbol={icons.subtract}
            label={t('common.decrease', { label })}
            variant="plain"
            isDisabled={value === range.min}
            isRepeatable
            onPress={() => onChangeText(String(stepNumber(value, -1, range)))}
          />
          <View style={isLargeText ? styles.flexible : styles.field}>
            <TextField
              label={label}
              isLabelHidden
              value={text}
              onChangeText={onChangeText}
              placeholder={placeholder}
              inputMode={Number.isInteger(range.step) ? 'numeric' : 'decimal'}
              returnKeyType="done"
              selectTextOnFocus
              style={[styles.input, error !== undefined && styles.invalidInput]}
            />
          </View>
          <IconButton
            symbol={icons.add}
            label={t('common.increase', { label })}
            variant="plain"
            isDisabled={value === range.max}
            isRepeatable
            onPress={() => onChangeText(String(stepNumber(value, 1, range)))}
          />
        </View>
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { gap: spacing.sm, paddingVertical: spacing.xs },
  flexible: { flex: 1 },
  field: { width: 68 },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    fontFamily: fonts.bold,
    textAlign: 'center',
  },
  invalidInput: { borderColor: colors.danger, color: colors.dangerText },
});
