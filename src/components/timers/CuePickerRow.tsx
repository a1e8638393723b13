import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/lists/PickerRow';
import { icons } from '@/constants/icons';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { CUE_IDS, type CueId } from '@/lib/ambience/catalog';
import { isPremiumSound } from '@/lib/ambience/premium-sounds';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

import { buildSoundOptions } from './sound-options';

type Props = { timerKind: SessionTimerKind; selectedCueId: CueId };

export function CuePickerRow({ timerKind, selectedCueId }: Props): ReactNode {
  const { t } = useTranslation();
  const { audio } = useRuntime().services;
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const preferences = useSetting(timerKind);
  const updateSettings = useUpdateSettings();

  function saveCue(cueId: CueId): void {
    updateSettings({ [timerKind]: { ...preferences, cueId } });
  }

  /** A locked cue plays too, so that the user hears what Pro adds. */
  function selectCue(cueId: CueId): void {
    audio.playCue(cueId);
    if (isPremiumSound(cueId)) requirePro('sound', () => saveCue(cueId));
    else saveCue(cueId);
  }

  return (
    <PickerRow
      label={t(`sounds.cueLabels.${timerKind}`)}
      symbol={icons.bell}
      options={buildSoundOptions(CUE_IDS, isPro)}
      value={selectedCueId}
      onChange={selectCue}
    />
  );
}
