import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TeaActions } from '@/components/brew/tea/TeaActions';
import { TeaList } from '@/components/brew/tea/TeaList';
import { TeaMetrics } from '@/components/brew/tea/TeaMetrics';
import { TeaSummary } from '@/components/brew/tea/TeaSummary';
import { VolumeField } from '@/components/brew/tea/VolumeField';
import { StartTimerButton } from '@/components/brew/timer/StartTimerButton';
import { ProGuard } from '@/components/pro/ProGuard';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { useTeaSelection } from '@/hooks/brew/use-tea-selection';
import { useTeaVolume } from '@/hooks/brew/use-tea-volume';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getTeaName } from '@/i18n/brew-text';
import { TEA_STYLES } from '@/lib/brew/catalog';
import { getTeaType } from '@/lib/brew/tea';

export default function TeaRoute(): ReactNode {
  const { t } = useTranslation();
  const { teaTimerStore } = useRuntime();
  const selection = useTeaSelection();
  const { profile, customTea } = selection;
  const volume = useTeaVolume(profile.style);
  const { volumeMl } = volume;
  const customName = customTea?.name ?? null;
  const plan =
    volumeMl === undefined ? undefined : { ...profile, customName, volumeMl, infusionIndex: 0 };

  return (
    <ProGuard reason="brew">
      <Screen
        header={<Header title={t('brew.tea.title')} fallbackHref="/brew" />}
        footer={
          <StartTimerButton
            timerStore={teaTimerStore}
            plan={plan}
            timerHref="/brew/tea/timer"
            getPlanName={getTeaName}
            shouldReplaceEndedTimer
          />
        }
      >
        <ScrollContent>
          <TeaSummary selection={selection} />
          {!customTea && getTeaType(profile.teaId).gongfu && (
            <SegmentedControl
              label={t('brew.tea.style')}
              options={TEA_STYLES.map((value) => ({ label: t(`brew.tea.styles.${value}`), value }))}
              value={profile.style}
              onChange={(style) => selection.selectType(profile.teaId, style)}
            />
          )}
          <VolumeField volume={volume} teaStyle={profile.style} />
          <TeaMetrics profile={profile} volumeMl={volumeMl} />
          <DeferredContent>
            <TeaActions selection={selection} volumeMl={volumeMl} />
            <TeaList selection={selection} />
          </DeferredContent>
        </ScrollContent>
      </Screen>
    </ProGuard>
  );
}
