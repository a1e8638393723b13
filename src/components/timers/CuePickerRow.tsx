import type { ReactNode } from 'react';

import { PickerRow } from '@/components/ui/lists/PickerRow';
import { icons } from '@/constants/icons';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { CUE_IDS, type CueId } from '@/lib/ambience/catalog';
import { isPremiumSound } from '@/lib/ambience/premium-sounds';

import { buildSoundOptions } from './sound-options';

type Props = { label: string; cueId: CueId; onChange: (cueId: CueId) => void };

export function CuePickerRow({ label, cueId, onChange }: Props): ReactNode {
  const { audio } = useRuntime().services;
  const isPro = useIsPro();
  const requirePro = useRequirePro();

  /** A locked cue plays too, so that the user hears what Pro adds. */
  function selectCue(nextCueId: CueId): void {
    audio.playCue(nextCueId);
    if (isPremiumSound(nextCueId)) requirePro('sound', () => onChange(nextCueId));
    else onChange(nextCueId);
  }

  return (
    <PickerRow
      label={label}
      symbol={icons.bell}
      options={buildSoundOptions(CUE_IDS, isPro)}
      value={cueId}
      onChange={selectCue}
    />
  );
}
