import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/lists/PickerRow';
import { moduleIcons } from '@/constants/icons';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { AMBIENCE_IDS } from '@/lib/ambience/catalog';
import { isPremiumMix } from '@/lib/ambience/mix';
import { isPremiumSound, resolveAmbienceId } from '@/lib/ambience/premium-sounds';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';
import { listNamedMixes } from '@/stores/ambience/list-named-mixes';

import { buildMixOptions, buildSoundOptions } from './sound-options';

type Props = { timerKind: SessionTimerKind };

/** An option's value is the identifier of a mix or of a sound. */
export function AmbiencePickerRow({ timerKind }: Props): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const preferences = useSetting(timerKind);
  const updateSettings = useUpdateSettings();
  const mixes = useQuery(listNamedMixes);
  const selectedMix = mixes.find(({ id }) => id === preferences.mixId);
  const selectedSoundId =
    preferences.ambienceId && resolveAmbienceId(preferences.ambienceId, isPro);

  function selectOption(optionId: string | null): void {
    const mix = mixes.find(({ id }) => id === optionId);
    const ambienceId = AMBIENCE_IDS.find((id) => id === optionId) ?? null;
    const changes = { [timerKind]: { ...preferences, ambienceId, mixId: mix?.id ?? null } };
    const isPremium = ambienceId ? isPremiumSound(ambienceId) : isPremiumMix(mix?.volumes ?? {});
    if (isPremium) requirePro('sound', () => updateSettings(changes));
    else updateSettings(changes);
  }

  return (
    <PickerRow
      label={t('sounds.ambience')}
      symbol={moduleIcons.ambience}
      options={[
        { label: t('sounds.none'), value: null },
        ...buildMixOptions(mixes, isPro),
        ...buildSoundOptions(AMBIENCE_IDS, isPro),
      ]}
      value={selectedMix?.id ?? selectedSoundId}
      onChange={selectOption}
    />
  );
}
