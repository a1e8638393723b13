import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findBean } from '@/db/brew/beans';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { formatRecipeDuration, formatTemperature, joinDetails } from '@/i18n/brew-text';
import type { BrewSetup } from '@/lib/brew/coffee-plan';
import { getBrewMethod } from '@/lib/brew/methods';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';

import { BrewerDrawing } from '../drawings/BrewerDrawing';
import { RecipePicker } from '../recipes/RecipePicker';
import { SummaryPanel } from '../SummaryPanel';

type Props = { template: RecipeTemplate; setup: BrewSetup };

export function MethodSummary({ template, setup }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  const bean = useQuery(findBean, setup.beanId);
  const { methodId, grind } = template;
  const temperature = setup.tempC === null ? null : formatTemperature(setup.tempC, unitSystem);

  return (
    <SummaryPanel
      renderDrawing={(size) => <BrewerDrawing methodId={methodId} size={size} />}
      title={bean?.name ?? getBrewMethod(methodId).flavor}
      details={[
        joinDetails(grind && t('brew.calculator.grind', { grind }), setup.grindSetting),
        joinDetails(temperature, formatRecipeDuration(template)),
      ]}
    >
      <RecipePicker template={template} />
    </SummaryPanel>
  );
}
