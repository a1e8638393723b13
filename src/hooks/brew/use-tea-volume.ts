import { useState } from 'react';

import { useSetting } from '@/hooks/settings/use-settings';
import { useDebouncedSave } from '@/hooks/ui/use-debounced-save';
import type { BrewPreferences } from '@/lib/brew/brew-preferences';
import type { TeaStyle } from '@/lib/brew/catalog';
import { formatAmountInput, parseAmount } from '@/lib/brew/parse-amount';
import { WATER_RANGE_ML } from '@/lib/brew/ranges';
import { getVolumeUnit, type VolumeUnit } from '@/lib/brew/units';

import { useBrewPreferences } from './use-brew-preferences';

const PREFERENCE_KEYS = { western: 'teaVolumeMl', gongfu: 'gongfuVolumeMl' } as const;

export type TeaVolume = {
  unit: VolumeUnit;
  text: string;
  /** `undefined` while `text` is invalid. */
  volumeMl: number | undefined;
  changeText: (text: string) => void;
};

/** Each style remembers the volume of its own vessel. */
export function useTeaVolume(style: TeaStyle): TeaVolume {
  const unit = getVolumeUnit(useSetting('units'));
  const [preferences, updatePreferences] = useBrewPreferences();
  const [typedTexts, setTypedTexts] = useState<Partial<Record<TeaStyle, string>>>({});
  const [changedVolumes, setChangedVolumes] = useState<Partial<BrewPreferences>>();
  useDebouncedSave(changedVolumes, updatePreferences);

  const preferenceKey = PREFERENCE_KEYS[style];
  const text =
    typedTexts[style] ?? formatAmountInput(preferences[preferenceKey], unit, WATER_RANGE_ML);

  function changeText(nextText: string): void {
    setTypedTexts({ ...typedTexts, [style]: nextText });
    const volumeMl = parseAmount(nextText, unit, WATER_RANGE_ML);
    if (volumeMl !== undefined) setChangedVolumes({ ...changedVolumes, [preferenceKey]: volumeMl });
  }

  return { unit, text, volumeMl: parseAmount(text, unit, WATER_RANGE_ML), changeText };
}
