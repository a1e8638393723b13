import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfusionList } from '@/components/brew/tea/InfusionList';
import { TeaRing } from '@/components/brew/tea/TeaRing';
import { TeaTimerControls } from '@/components/brew/tea/TeaTimerControls';
import { describeTeaStep } from '@/components/brew/timer/describe-step';
import { StepTimerScreen } from '@/components/brew/timer/StepTimerScreen';
import { useStepTimerScreen } from '@/hooks/brew/use-step-timer-screen';
import { useNow } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { useKeepAwake } from '@/hooks/timers/use-keep-awake';
import { getTeaName } from '@/i18n/brew-text';
import { countInfusions, listInfusions } from '@/lib/brew/tea';
import { getCurrentInfusion, isTeaExpired } from '@/lib/brew/tea-plan';
import { isCountingDown } from '@/lib/timer/step-timer';

const TEA_HREF = '/brew/tea';

/** Has no `ProGuard`, so that an infusion can finish after Pro lapses. */
export default function TeaTimerRoute(): ReactNode {
  const { t } = useTranslation();
  const { teaTimerStore } = useRuntime();
  const unitSystem = useSetting('units');
  const { timer, guard } = useStepTimerScreen(teaTimerStore, TEA_HREF);
  const isExpired = isTeaExpired(timer, useNow());
  useKeepAwake(isCountingDown(timer));
  useEffect(() => {
    if (isExpired) router.dismissTo(TEA_HREF);
  }, [isExpired]);
  if (!timer) return null;

  const { plan } = timer;
  const { number } = getCurrentInfusion(plan);
  const { label, detail, instruction } = describeTeaStep(timer, unitSystem);
  return (
    <StepTimerScreen
      title={getTeaName(plan)}
      subtitle={
        number === null
          ? t('brew.tea.rinse')
          : t('brew.tea.infusionProgress', { number, total: countInfusions(plan) })
      }
      ring={<TeaRing timer={timer} label={label} detail={detail} />}
      instruction={instruction}
      controls={<TeaTimerControls timer={timer} guard={guard} />}
      guard={guard}
      onDiscard={teaTimerStore.getState().discardTimer}
      stepCount={listInfusions(plan).length}
    >
      <InfusionList timer={timer} />
    </StepTimerScreen>
  );
}
