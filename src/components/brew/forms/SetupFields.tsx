import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/inputs/TextField';
import type { SetupForm } from '@/hooks/brew/use-setup-form';
import { useSetting } from '@/hooks/settings/use-settings';

import { DecimalField } from './DecimalField';
import { FieldGrid } from './FieldGrid';
import { BeanPicker } from '../beans/BeanPicker';

type Props = { form: SetupForm };

/** The optional bean, grind setting and temperature of a brew. */
export function SetupFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  const { draft, updateDraft } = form;

  return (
    <>
      <BeanPicker beanId={draft.beanId} onChange={(beanId) => updateDraft({ beanId })} />
      <FieldGrid>
        <TextField
          label={t('brew.setup.grind')}
          placeholder={t('brew.optional')}
          value={draft.grindText}
          onChangeText={(grindText) => updateDraft({ grindText })}
          error={form.grindError}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          returnKeyType="done"
        />
        <DecimalField
          label={t(`brew.setup.temperature.${unitSystem}`)}
          placeholder={t('brew.optional')}
          value={draft.temperatureText}
          onChangeText={(temperatureText) => updateDraft({ temperatureText })}
          error={form.temperatureError}
        />
      </FieldGrid>
    </>
  );
}
