import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelHeading } from '@/components/ui/content/PanelHeading';
import { Text } from '@/components/ui/content/Text';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { moduleColors } from '@/constants/theme';
import { useFocusMinutesToday } from '@/hooks/focus/use-focus-minutes-today';
import { useSetting } from '@/hooks/settings/use-settings';

type Props = { footnote?: string };

/** Today's focus minutes, against the daily goal if there is one. */
export function TodayPanel({ footnote }: Props): ReactNode {
  const { t } = useTranslation();
  const minutes = useFocusMinutesToday();
  const goalMin = useSetting('focus').dailyGoalMin;

  function describeProgress(): string {
    if (goalMin === null) return t('timers.duration.minutes', { minutes });
    return minutes < goalMin
      ? t('focus.today.progress', { minutes, goalMin })
      : t('focus.today.goalMet', { minutes });
  }

  return (
    <BlurSurface isPadded>
      <PanelHeading title={t('focus.today.title')} detail={describeProgress()} />
      {goalMin !== null && (
        <ProgressBar
          label={t('focus.options.dailyGoal')}
          value={minutes}
          total={goalMin}
          color={moduleColors.focus}
          isContinuous
        />
      )}
      {footnote && <Text variant="footnote">{footnote}</Text>}
    </BlurSurface>
  );
}
