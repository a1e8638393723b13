import { listCustomTeas } from '@/db/brew/custom-teas';
import type { CustomTea } from '@/db/schema/brew';
import { useQuery } from '@/hooks/runtime/use-query';
import type { TeaId, TeaStyle } from '@/lib/brew/catalog';
import { getDefaultTeaProfile } from '@/lib/brew/tea';
import type { TeaParameters, TeaProfile } from '@/lib/brew/tea-profile';

import { useBrewPreferences } from './use-brew-preferences';

export type TeaSelection = {
  customTeas: CustomTea[];
  /** The selected tea, if it is one of `customTeas`. */
  customTea: CustomTea | undefined;
  /** The selected tea with the user's adjustments. */
  profile: TeaProfile;
  isAdjusted: boolean;
  selectType: (teaId: TeaId, style?: TeaStyle) => void;
  selectCustomTea: (customTeaId: string) => void;
  /** `null` restores the tea's own values. */
  adjustTea: (parameters: TeaParameters | null) => void;
};

/** Selecting another tea or style drops the adjustments. */
export function useTeaSelection(): TeaSelection {
  const [preferences, updatePreferences] = useBrewPreferences();
  const customTeas = useQuery(listCustomTeas);
  const customTea = customTeas.find(({ id }) => id === preferences.customTeaId);
  const savedProfile = customTea ?? getDefaultTeaProfile(preferences.teaId, preferences.teaStyle);

  return {
    customTeas,
    customTea,
    profile: { ...savedProfile, ...preferences.teaAdjustments },
    isAdjusted: preferences.teaAdjustments !== null,
    selectType: (teaId, teaStyle) =>
      updatePreferences({
        teaId,
        teaStyle: teaStyle ?? preferences.teaStyle,
        customTeaId: null,
        teaAdjustments: null,
      }),
    selectCustomTea: (customTeaId) => updatePreferences({ customTeaId, teaAdjustments: null }),
    adjustTea: (teaAdjustments) => updatePreferences({ teaAdjustments }),
  };
}
