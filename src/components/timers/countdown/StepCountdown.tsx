import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStepCountdown } from '@/hooks/timers/use-step-countdown';
import type { ModuleId } from '@/lib/settings/settings';
import { isInOvertime, type StepTimer } from '@/lib/timer/step-timer';

import { CountdownChip } from './CountdownChip';

type Props = { timer: StepTimer; moduleId: ModuleId; name: string; endedLabel: string; href: Href };

export function StepCountdown({ timer, name, endedLabel, ...chipProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { countdown } = useStepCountdown(timer);
  const hasEnded = isInOvertime(timer);
  const label = hasEnded ? endedLabel : t('timers.countdown.running', { name, countdown });
  return <CountdownChip {...chipProps} label={label} hasEnded={hasEnded} />;
}
