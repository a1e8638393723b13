import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { ListRow } from '@/components/ui/lists/ListRow';
import { icons } from '@/constants/icons';
import { useBrewPreferences } from '@/hooks/brew/use-brew-preferences';
import { useSetting } from '@/hooks/settings/use-settings';
import { formatLeafAmount, formatSeconds, formatTemperature, joinDetails } from '@/i18n/brew-text';
import { getTeaType } from '@/lib/brew/tea';
import type { TeaProfile } from '@/lib/brew/tea-profile';

type Props = { name: string; profile: TeaProfile; isSelected: boolean; onPress: () => void };

/** Shows the leaf for the vessel that was last used in the style of `profile`. */
export function TeaRow({ name, profile, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  const [{ teaVolumeMl, gongfuVolumeMl }] = useBrewPreferences();
  const isGongfu = profile.style === 'gongfu';

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={name}
      subtitle={joinDetails(
        isGongfu ? t('brew.tea.styles.gongfu') : null,
        formatTemperature(profile.tempC, unitSystem),
        formatSeconds(profile.steepSec),
      )}
      value={formatLeafAmount(profile, isGongfu ? gongfuVolumeMl : teaVolumeMl)}
      maxLineCount={2}
      leading={<IconBadge symbol={icons.leaf} color={getTeaType(profile.teaId).color} size={36} />}
      trailing={<CheckIndicator isChecked={isSelected} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
