import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleOptions } from '@/components/focus/CycleOptions';
import { Notice } from '@/components/ui/feedback/Notice';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { ListSection } from '@/components/ui/lists/ListSection';
import { PickerRow } from '@/components/ui/lists/PickerRow';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { icons } from '@/constants/icons';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';

const DAILY_GOALS_MIN = [15, 25, 30, 45, 50, 60, 75, 90, 100, 120, 150, 180, 240, 300, 360, 480];

export default function FocusOptionsScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = useSetting('focus');
  const updateSettings = useUpdateSettings();
  const hasSession = useFocusStore((state) => state.session !== null);
  const goalOptions = DAILY_GOALS_MIN.map((value) => ({
    label: t('timers.duration.minutes', { minutes: value }),
    value,
  }));

  function updatePreferences(changes: Partial<typeof preferences>): void {
    updateSettings({ focus: { ...preferences, ...changes } });
  }

  return (
    <Screen header={<Header title={t('focus.options.title')} fallbackHref="/focus" />}>
      <ScrollContent>
        <ListSection footnote={t('focus.options.dailyGoalHint')}>
          <PickerRow
            label={t('focus.options.dailyGoal')}
            symbol={icons.target}
            options={[{ label: t('timers.off'), value: null }, ...goalOptions]}
            value={preferences.dailyGoalMin}
            onChange={(dailyGoalMin) => updatePreferences({ dailyGoalMin })}
          />
          <SwitchRow
            title={t('focus.options.useRounds')}
            subtitle={t('focus.options.useRoundsHint')}
            symbol={icons.repeat}
            isOn={preferences.isCycleEnabled}
            onChange={(isCycleEnabled) => updatePreferences({ isCycleEnabled })}
          />
        </ListSection>
        {hasSession && <Notice message={t('focus.options.runningNotice')} />}
        {preferences.isCycleEnabled && (
          <CycleOptions
            cycle={preferences.cycle}
            onChange={(cycle) => updatePreferences({ cycle })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
