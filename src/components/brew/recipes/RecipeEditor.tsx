import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { TextField } from '@/components/ui/inputs/TextField';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { spacing } from '@/constants/theme';
import { deleteCustomRecipe } from '@/db/brew/recipes';
import { useRecipeForm } from '@/hooks/brew/use-recipe-form';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useSetting } from '@/hooks/settings/use-settings';
import { getMethodName } from '@/i18n/brew-text';
import { isEspresso } from '@/lib/brew/recipe';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';
import type { RecipeFieldName } from '@/stores/brew/forms/recipe-draft';

import { RecipeStatus } from './RecipeStatus';
import { StepListEditor } from './StepListEditor';
import { DecimalField } from '../forms/DecimalField';
import { DeleteButton } from '../forms/DeleteButton';
import { FieldGrid } from '../forms/FieldGrid';

type Props = { source: RecipeTemplate; isCopy: boolean };

export function RecipeEditor({ source, isCopy }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  const goBack = useGoBack(`/brew/${source.methodId}`);
  const form = useRecipeForm(source, isCopy);

  function bindField(name: RecipeFieldName): ComponentProps<typeof TextField> {
    return {
      label: t(
        name === 'temperature' ? `brew.setup.temperature.${unitSystem}` : `brew.editor.${name}`,
      ),
      value: form.draft[name],
      error: form.fields[name].error,
      onChangeText: (text) => form.updateDraft({ [name]: text }),
    };
  }

  return (
    <Screen
      header={
        <SessionHeader
          title={t(isCopy ? 'brew.editor.newTitle' : 'brew.recipes.edit')}
          subtitle={getMethodName(source.methodId)}
          onClose={goBack}
        >
          {!isCopy && (
            <DeleteButton
              section="recipes"
              deleteRecord={(transaction) => deleteCustomRecipe(transaction, source.id)}
              onDeleted={form.closeForm}
            />
          )}
        </SessionHeader>
      }
      footer={
        <>
          <RecipeStatus form={form} />
          <Button
            label={t('brew.editor.save')}
            isDisabled={form.problem !== null}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <TextField {...bindField('name')} selectTextOnFocus />
        <FieldGrid>
          <DecimalField {...bindField('coffeeG')} />
          <DecimalField {...bindField('ratio')} />
          <DecimalField {...bindField('temperature')} placeholder={t('brew.optional')} />
          <TextField {...bindField('grind')} placeholder={t('brew.optional')} />
        </FieldGrid>
        <StepListEditor form={form} />
        {!isEspresso(source.methodId) && (
          <>
            <FieldGrid>
              <DecimalField {...bindField('iceG')} placeholder={t('brew.editor.none')} />
              <DecimalField {...bindField('bypassG')} placeholder={t('brew.editor.none')} />
            </FieldGrid>
            <Text variant="footnote" style={styles.hint}>
              {t('brew.editor.dilutionHint')}
            </Text>
          </>
        )}
        <TextField {...bindField('preparation')} placeholder={t('brew.optional')} multiline />
      </ScrollContent>
      <DiscardDialog guard={form.guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { marginHorizontal: spacing.xs } });
