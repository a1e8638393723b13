import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { useSetting } from '@/hooks/settings/use-settings';
import { formatLeafAmount, formatTemperature, joinDetails } from '@/i18n/brew-text';
import type { TeaId } from '@/lib/brew/catalog';
import { TEA_TYPES } from '@/lib/brew/tea';
import { formatElapsed } from '@/lib/time/format-duration';
import { SECOND_MS } from '@/lib/time/units';

type Props = { selectedId: TeaId; volumeMl: number | undefined; onSelect: (teaId: TeaId) => void };

export function TeaList({ selectedId, volumeMl, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');

  return (
    <ListSection title={t('brew.tea.allTeas')}>
      {TEA_TYPES.map((teaType) => (
        <ListRow
          key={teaType.id}
          role="radio"
          aria-checked={teaType.id === selectedId}
          title={teaType.name}
          subtitle={joinDetails(
            formatTemperature(teaType.tempC, unitSystem),
            formatElapsed(teaType.steepSec * SECOND_MS),
          )}
          value={formatLeafAmount(teaType, volumeMl)}
          leading={<IconBadge symbol={icons.leaf} color={teaType.color} size={36} />}
          trailing={<CheckIndicator isChecked={teaType.id === selectedId} />}
          hasChevron={false}
          onPress={() => onSelect(teaType.id)}
        />
      ))}
    </ListSection>
  );
}
