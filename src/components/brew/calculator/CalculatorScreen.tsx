import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { findLastBrewLog } from '@/db/brew/brew-logs';
import { useBrewCalculator } from '@/hooks/brew/use-brew-calculator';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getMethodName } from '@/i18n/brew-text';
import type { CalculatorInput } from '@/lib/brew/brew-preferences';
import type { BrewMethod } from '@/lib/brew/methods';

import { AdviceNotice } from '../AdviceNotice';
import { AmountFields } from './AmountFields';
import { MethodSummary } from './MethodSummary';
import { RatioPanel } from './RatioPanel';
import { RecipeMetrics } from './RecipeMetrics';
import { BrewStepList } from '../timer/BrewStepList';
import { StartTimerButton } from '../timer/StartTimerButton';

type Props = { method: BrewMethod; repeatedInput: CalculatorInput | undefined };

export function CalculatorScreen({ method, repeatedInput }: Props): ReactNode {
  const { t } = useTranslation();
  const { coffeeTimerStore } = useRuntime();
  const lastLog = useQuery(findLastBrewLog, method.id);
  const calculator = useBrewCalculator(method, repeatedInput);
  const { recipe } = calculator;

  return (
    <Screen
      header={<Header title={method.name} fallbackHref="/brew" />}
      footer={
        <StartTimerButton
          timerStore={coffeeTimerStore}
          recipe={recipe}
          timerHref="/brew/timer"
          getRecipeName={({ methodId }) => getMethodName(methodId)}
        />
      }
    >
      <ScrollContent>
        <MethodSummary method={method} />
        {lastLog?.taste && (
          <AdviceNotice
            title={t(`brew.advice.lastTime.${lastLog.taste}`)}
            log={lastLog}
            taste={lastLog.taste}
          />
        )}
        <AmountFields calculator={calculator} />
        <RecipeMetrics methodId={method.id} recipe={recipe} />
        <RatioPanel calculator={calculator} />
        <Notice title={t('brew.calculator.preparation')} message={method.preparation} />
        {recipe && <BrewStepList title={t('brew.calculator.steps')} recipe={recipe} />}
      </ScrollContent>
    </Screen>
  );
}
