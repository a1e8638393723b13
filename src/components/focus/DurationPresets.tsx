import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import { useViewport } from '@/hooks/ui/use-viewport';

const PRESET_MINUTES = [15, 25, 50, 90];

type Props = { selectedMin: number | null; onSelect: (minutes: number) => void };

export function DurationPresets({ selectedMin, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useViewport();

  return (
    <ChipGroup label={t('focus.setup.presets')}>
      {PRESET_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={
            isCompact || isLargeText ? String(minutes) : t('timers.duration.minutes', { minutes })
          }
          aria-label={t('timers.duration.minutes', { minutes })}
          isSelected={minutes === selectedMin}
          onPress={() => onSelect(minutes)}
        />
      ))}
    </ChipGroup>
  );
}
