import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/lists/PickerRow';
import { moduleIcons } from '@/constants/icons';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';
import { AMBIENCE_IDS, type AmbienceId } from '@/lib/ambience/catalog';
import { isPremiumSound, resolveAmbienceId } from '@/lib/ambience/premium-sounds';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

import { buildSoundOptions } from './sound-options';

type Props = {
  timerKind: SessionTimerKind;
  /** Shows and changes the timer's sound in the mixer, in addition to saving the preference. */
  isTimerActive: boolean;
};

export function AmbiencePickerRow({ timerKind, isTimerActive }: Props): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const preferences = useSetting(timerKind);
  const updateSettings = useUpdateSettings();
  const setTimerSound = useMixerStore((state) => state.setTimerSound);
  const activeId = useMixerStore(
    (state) => state.selections.find(({ owner }) => owner === timerKind)?.ambienceId ?? null,
  );
  const preferredId = preferences.ambienceId && resolveAmbienceId(preferences.ambienceId, isPro);

  function saveAmbience(ambienceId: AmbienceId | null): void {
    const isSaved = updateSettings({ [timerKind]: { ...preferences, ambienceId } });
    if (isSaved && isTimerActive) setTimerSound(timerKind, ambienceId);
  }

  function selectAmbience(ambienceId: AmbienceId | null): void {
    if (ambienceId && isPremiumSound(ambienceId))
      requirePro('sound', () => saveAmbience(ambienceId));
    else saveAmbience(ambienceId);
  }

  return (
    <PickerRow
      label={t('sounds.ambience')}
      symbol={moduleIcons.ambience}
      options={[
        { label: t('sounds.none'), value: null },
        ...buildSoundOptions(AMBIENCE_IDS, isPro),
      ]}
      value={isTimerActive ? activeId : preferredId}
      onChange={selectAmbience}
    />
  );
}
