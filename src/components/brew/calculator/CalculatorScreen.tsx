import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { findLastBrewLog } from '@/db/brew/brew-logs';
import { getRecipeOrDefault } from '@/db/brew/recipes';
import { useBrewCalculator } from '@/hooks/brew/use-brew-calculator';
import { useBrewPreferences } from '@/hooks/brew/use-brew-preferences';
import { useSetupForm } from '@/hooks/brew/use-setup-form';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getMethodName } from '@/i18n/brew-text';
import type { BrewMethodId } from '@/lib/brew/catalog';
import { buildCoffeePlan } from '@/lib/brew/coffee-plan';
import type { SetupDraft } from '@/stores/brew/forms/setup-draft';

import { AdviceNotice } from '../AdviceNotice';
import { AmountFields } from './AmountFields';
import { MethodSummary } from './MethodSummary';
import { RatioPanel } from './RatioPanel';
import { RecipeMetrics } from './RecipeMetrics';
import { WaterBreakdown } from './WaterBreakdown';
import { SetupFields } from '../forms/SetupFields';
import { RecipeActions } from '../recipes/RecipeActions';
import { BrewStepList } from '../timer/BrewStepList';
import { StartTimerButton } from '../timer/StartTimerButton';

type Props = { methodId: BrewMethodId; initialSetup: Partial<SetupDraft> };

export function CalculatorScreen({ methodId, initialSetup }: Props): ReactNode {
  const { t } = useTranslation();
  const { coffeeTimerStore } = useRuntime();
  const [{ recipeIds }] = useBrewPreferences();
  const template = useQuery(getRecipeOrDefault, methodId, recipeIds[methodId]);
  const calculator = useBrewCalculator(template);
  const setupForm = useSetupForm(template, initialSetup);
  const { recipe } = calculator;
  // A keystroke updates the field and Start first, and the calculated amounts afterwards.
  const deferredRecipe = useDeferredValue(recipe);
  const { setup } = setupForm;
  const lastLog = useQuery(findLastBrewLog, methodId, setup.beanId);

  return (
    <Screen
      header={<Header title={getMethodName(methodId)} fallbackHref="/brew" />}
      footer={
        <StartTimerButton
          timerStore={coffeeTimerStore}
          plan={recipe && setupForm.isValid ? buildCoffeePlan(recipe, template, setup) : undefined}
          timerHref="/brew/timer"
          getPlanName={(plan) => getMethodName(plan.methodId)}
        />
      }
    >
      <ScrollContent>
        <MethodSummary template={template} setup={setup} />
        {lastLog?.taste && (
          <AdviceNotice
            title={t(`brew.advice.lastTime.${lastLog.taste}`)}
            log={lastLog}
            taste={lastLog.taste}
          />
        )}
        <AmountFields calculator={calculator} />
        <RecipeMetrics methodId={methodId} recipe={deferredRecipe} />
        {deferredRecipe && <WaterBreakdown template={template} waterMl={deferredRecipe.waterMl} />}
        <DeferredContent>
          <RatioPanel calculator={calculator} />
          <SetupFields form={setupForm} />
          {template.preparation !== '' && (
            <Notice title={t('brew.calculator.preparation')} message={template.preparation} />
          )}
          {deferredRecipe && (
            <BrewStepList
              title={t('brew.calculator.steps')}
              template={template}
              waterMl={deferredRecipe.waterMl}
            />
          )}
          <RecipeActions template={template} />
        </DeferredContent>
      </ScrollContent>
    </Screen>
  );
}
