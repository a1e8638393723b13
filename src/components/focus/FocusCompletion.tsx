import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerScreen } from '@/components/timers/TimerScreen';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Icon } from '@/components/ui/content/Icon';
import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { icons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { useFocusMinutesToday } from '@/hooks/focus/use-focus-minutes-today';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';

type Props = { completedMin: number };

export function FocusCompletion({ completedMin }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const todayMin = useFocusMinutesToday();
  const dismissCompletion = useFocusStore((state) => state.endFocus);
  // Leaving by any route dismisses the completion, so that the next visit opens the setup.
  useEffect(() => dismissCompletion, [dismissCompletion]);

  return (
    <TimerScreen
      timerKind="focus"
      footer={
        <ButtonRow>
          <Button
            label={t('focus.completion.repeat')}
            symbol={icons.repeat}
            variant="secondary"
            onPress={dismissCompletion}
          />
          <Button label={t('common.done')} onPress={goBack} />
        </ButtonRow>
      }
    >
      <EmptyState
        title={t('focus.completion.title')}
        message={t('focus.completion.message', { count: completedMin })}
        illustration={<Icon symbol={icons.check} size={56} color={moduleColors.focus} />}
      />
      <MetricPanel
        metrics={[
          {
            label: t('focus.completion.session'),
            value: t('focus.minutes', { minutes: completedMin }),
          },
          { label: t('focus.completion.today'), value: t('focus.minutes', { minutes: todayMin }) },
        ]}
      />
    </TimerScreen>
  );
}
