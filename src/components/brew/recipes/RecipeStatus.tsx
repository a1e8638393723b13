import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import type { RecipeForm } from '@/hooks/brew/use-recipe-form';
import { formatAmount } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { scaleWater } from '@/lib/brew/recipes/recipe-template';
import { applyWaterAmounts } from '@/stores/brew/forms/recipe-draft';

type Props = { form: RecipeForm };

function describeStatus({ problem, actualWaterG, expectedWaterG }: RecipeForm): string {
  if (problem === 'noPour') return i18n.t('brew.editor.status.noPour');
  if (problem === 'invalidField' || expectedWaterG === null) {
    return i18n.t('brew.editor.status.invalidField');
  }
  const expected = formatAmount(expectedWaterG, 'g');
  if (problem === null) return i18n.t('brew.editor.status.balanced', { expected });
  return i18n.t(`brew.editor.status.${actualWaterG < expectedWaterG ? 'shortfall' : 'excess'}`, {
    expected,
    actual: formatAmount(actualWaterG, 'g'),
    difference: formatAmount(Math.abs(actualWaterG - expectedWaterG), 'g'),
  });
}

/** Says whether the pours add up to the dose times the ratio, and offers to scale them. */
export function RecipeStatus({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { problem, draft, template, expectedWaterG } = form;
  const color = problem ? colors.warning : colors.textSecondary;

  return (
    <View style={styles.row}>
      <Icon symbol={problem ? icons.warning : icons.checkCircle} size={18} color={color} />
      <Text
        aria-live="polite"
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {describeStatus(form)}
      </Text>
      {problem === 'waterMismatch' && expectedWaterG !== null && (
        <Chip
          label={t('brew.editor.scaleWater')}
          onPress={() =>
            form.updateDraft(applyWaterAmounts(draft, scaleWater(template, expectedWaterG)))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
