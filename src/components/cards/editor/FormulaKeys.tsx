import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { Pressable } from '@/components/ui/buttons/Pressable';
import { Text } from '@/components/ui/content/Text';
import { colors, moduleColors, sizes, spacing } from '@/constants/theme';
import {
  advanceCursor,
  FORMULA_KEYS,
  insertTemplate,
  type FieldState,
} from '@/lib/cards/editor/formula-input';

type Props = { field: FieldState; onChange: (field: FieldState) => void };

/** Keys that insert TeX at the cursor, and one that moves the cursor to the next part. */
export function FormulaKeys({ field, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {FORMULA_KEYS.map(({ name, symbol, template }) => (
          <Pressable
            key={name}
            role="button"
            aria-label={t(`cards.formula.keys.${name}`)}
            isRepeatable
            onPress={() => onChange(insertTemplate(field, template))}
            style={({ pressed }) => [styles.key, pressed && styles.pressedKey]}
          >
            <Text maxFontSizeMultiplier={1.5}>{symbol}</Text>
          </Pressable>
        ))}
      </ScrollView>
      <Chip
        label={t('cards.formula.next')}
        aria-label={t('cards.formula.nextLabel')}
        color={moduleColors.study}
        isRepeatable
        onPress={() => onChange(advanceCursor(field))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  keys: { gap: spacing.xs },
  key: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.md,
    backgroundColor: colors.fill,
  },
  pressedKey: { backgroundColor: colors.track },
});
