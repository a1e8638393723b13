import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TeaList } from '@/components/brew/tea/TeaList';
import { TeaMetrics } from '@/components/brew/tea/TeaMetrics';
import { TeaSummary } from '@/components/brew/tea/TeaSummary';
import { VolumeField } from '@/components/brew/tea/VolumeField';
import { StartTimerButton } from '@/components/brew/timer/StartTimerButton';
import { ProGuard } from '@/components/pro/ProGuard';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { useBrewPreferences } from '@/hooks/brew/use-brew-preferences';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { getTeaName } from '@/i18n/brew-text';
import type { TeaId } from '@/lib/brew/catalog';
import { parseAmount } from '@/lib/brew/parse-amount';
import { WATER_RANGE_ML } from '@/lib/brew/ranges';
import { getTeaType } from '@/lib/brew/tea';
import { convertFromMetric, getVolumeUnit } from '@/lib/brew/units';

export default function TeaRoute(): ReactNode {
  const { t } = useTranslation();
  const { teaTimerStore } = useRuntime();
  const unit = getVolumeUnit(useSetting('units'));
  const [{ teaId, teaVolumeMl }, updatePreferences] = useBrewPreferences();
  const [volumeText, setVolumeText] = useState(String(convertFromMetric(teaVolumeMl, unit)));
  const teaType = getTeaType(teaId);
  const volumeMl = parseAmount(volumeText, unit, WATER_RANGE_ML);
  const recipe = volumeMl === undefined ? undefined : { teaId, volumeMl, infusionIndex: 0 };

  function selectTea(selectedId: TeaId): void {
    updatePreferences({ teaId: selectedId });
  }

  function changeVolume(text: string): void {
    setVolumeText(text);
    const nextVolumeMl = parseAmount(text, unit, WATER_RANGE_ML);
    if (nextVolumeMl !== undefined) updatePreferences({ teaVolumeMl: nextVolumeMl });
  }

  return (
    <ProGuard reason="brew">
      <Screen
        header={<Header title={t('brew.tea.title')} fallbackHref="/brew" />}
        footer={
          <StartTimerButton
            timerStore={teaTimerStore}
            recipe={recipe}
            timerHref="/brew/tea/timer"
            getRecipeName={(teaRecipe) => getTeaName(teaRecipe.teaId)}
          />
        }
      >
        <ScrollContent>
          <TeaSummary teaType={teaType} onSelect={selectTea} />
          <VolumeField
            unit={unit}
            text={volumeText}
            onChangeText={changeVolume}
            isValid={recipe !== undefined}
          />
          <TeaMetrics teaType={teaType} volumeMl={volumeMl} />
          <TeaList selectedId={teaId} volumeMl={volumeMl} onSelect={selectTea} />
        </ScrollContent>
      </Screen>
    </ProGuard>
  );
}
