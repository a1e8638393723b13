import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckIndicator } from '@/components/ui/CheckIndicator';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSetting } from '@/hooks/use-settings';
import { formatLeafAmount, formatTemperature, joinDetails } from '@/i18n/brew-text';
import type { TeaId } from '@/lib/brew/catalog';
import { TEA_TYPES } from '@/lib/brew/tea';
import { formatElapsed } from '@/lib/time/format-duration';
import { SECOND_MS } from '@/lib/time/units';

import { brewIcons } from '../brew-icons';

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
          leading={<IconBadge symbol={brewIcons.tea} color={teaType.color} size={36} />}
          trailing={<CheckIndicator isChecked={teaType.id === selectedId} />}
          hasChevron={false}
          onPress={() => onSelect(teaType.id)}
        />
      ))}
    </ListSection>
  );
}
