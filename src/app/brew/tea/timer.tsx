import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TeaTimerControls } from '@/components/brew/tea/TeaTimerControls';
import { CountdownRing } from '@/components/brew/timer/CountdownRing';
import { describeTeaStep } from '@/components/brew/timer/describe-step';
import { StepRow } from '@/components/brew/timer/StepRow';
import { StepTimerScreen } from '@/components/brew/timer/StepTimerScreen';
import { ListSection } from '@/components/ui/lists/ListSection';
import { useStepTimerScreen } from '@/hooks/brew/use-step-timer-screen';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { useKeepAwake } from '@/hooks/timers/use-keep-awake';
import { getTeaName } from '@/i18n/brew-text';
import { getTeaType, listInfusionDurationsMs } from '@/lib/brew/tea';
import { formatElapsed } from '@/lib/time/format-duration';
import { isInOvertime } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

/** Has no `ProGuard`, so that an infusion can finish after Pro lapses. */
export default function TeaTimerRoute(): ReactNode {
  const { t } = useTranslation();
  const { teaTimerStore } = useRuntime();
  const unitSystem = useSetting('units');
  const { timer, guard } = useStepTimerScreen(teaTimerStore, '/brew/tea');
  useKeepAwake(timer !== null && isStopwatchRunning(timer.stopwatch) && !isInOvertime(timer));
  if (!timer) return null;

  const { teaId, infusionIndex } = timer.plan;
  const durationsMs = listInfusionDurationsMs(teaId);
  const { label, detail, instruction } = describeTeaStep(timer, unitSystem);
  return (
    <StepTimerScreen
      title={getTeaName(teaId)}
      subtitle={t('brew.tea.infusionProgress', {
        number: infusionIndex + 1,
        total: durationsMs.length,
      })}
      ring={
        <CountdownRing
          timer={timer}
          label={label}
          detail={detail}
          color={getTeaType(teaId).color}
        />
      }
      instruction={instruction}
      controls={<TeaTimerControls timer={timer} guard={guard} />}
      guard={guard}
      onDiscard={teaTimerStore.getState().discardTimer}
    >
      <ListSection>
        {durationsMs.map((durationMs, index) => (
          <StepRow
            key={index}
            label={t('brew.tea.infusion', { number: index + 1 })}
            value={formatElapsed(durationMs)}
            index={index}
            currentIndex={infusionIndex}
          />
        ))}
      </ListSection>
    </StepTimerScreen>
  );
}
