import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/inputs/TextField';
import { spacing } from '@/constants/theme';
import type { BrewMethodId } from '@/lib/brew/catalog';
import { isEspresso } from '@/lib/brew/recipe';
import type { RecipeStep } from '@/lib/brew/recipes/recipe-template';
import { evaluateStepDraft } from '@/stores/brew/forms/evaluate-recipe-draft';
import type { StepDraft } from '@/stores/brew/forms/recipe-draft';

import { DecimalField } from '../forms/DecimalField';
import { FieldGrid } from '../forms/FieldGrid';

type Props = {
  step: StepDraft;
  methodId: BrewMethodId;
  onChange: (step: StepDraft) => void;
  /** The buttons under the fields. */
  children: ReactNode;
};

export function StepFields({ step, methodId, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { fields } = evaluateStepDraft(step);

  function bindField(name: keyof RecipeStep): Omit<ComponentProps<typeof TextField>, 'label'> {
    return {
      value: step[name],
      error: fields[name].error,
      onChangeText: (text) => onChange({ ...step, [name]: text }),
    };
  }

  return (
    <View style={styles.fields}>
      <FieldGrid>
        <DecimalField
          {...bindField('waterG')}
          label={t(isEspresso(methodId) ? 'brew.editor.stepYield' : 'brew.editor.stepWater')}
          placeholder={t('brew.editor.none')}
        />
        <DecimalField
          {...bindField('durationSec')}
          label={t('brew.editor.stepSeconds')}
          inputMode="numeric"
        />
      </FieldGrid>
      <TextField {...bindField('label')} label={t('brew.editor.stepLabel')} selectTextOnFocus />
      <TextField
        {...bindField('instruction')}
        label={t('brew.editor.stepInstruction')}
        placeholder={t('brew.optional')}
        multiline
        style={styles.instruction}
      />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  instruction: { minHeight: 84 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
