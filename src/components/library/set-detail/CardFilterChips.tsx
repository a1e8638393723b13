import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { icons } from '@/constants/icons';
import { colors, masteryColors } from '@/constants/theme';
import type { FilterCounts, ListFilter } from '@/db/set-detail/set-details';
import { useViewport } from '@/hooks/ui/use-viewport';

const FILTERS: ListFilter[] = ['all', 'new', 'learning', 'known', 'weak', 'starred', 'suspended'];

type Props = { counts: FilterCounts; filter: ListFilter; onChange: (filter: ListFilter) => void };

/** A chip that opens the filters that have cards, and a shortcut to the starred ones. */
export function CardFilterChips({ counts, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatCount = (key: ListFilter): string => t('common.number', { value: counts[key] });
  const formatFilter = (key: ListFilter): string =>
    `${t(`setDetail.filters.${key}`)} ${formatCount(key)}`;

  function selectFilter(choiceId: string): void {
    setIsSheetOpen(false);
    onChange(FILTERS.find((key) => key === choiceId) ?? 'all');
  }

  return (
    <>
      <Chip
        label={formatFilter(filter)}
        aria-label={t('setDetail.filterLabel', { filter: formatFilter(filter) })}
        symbol={icons.filter}
        color={filter === 'all' ? colors.text : masteryColors.known}
        onPress={() => setIsSheetOpen(true)}
      />
      {filter === 'all' && counts.starred > 0 && !isCompact && (
        <Chip
          label={formatCount('starred')}
          aria-label={formatFilter('starred')}
          symbol={icons.star}
          onPress={() => onChange('starred')}
        />
      )}
      {isSheetOpen && (
        <ChoiceSheet
          title={t('setDetail.filterTitle')}
          choices={FILTERS.filter((key) => counts[key] > 0).map((key) => ({
            id: key,
            title: t(`setDetail.filters.${key}`),
            subtitle: t('common.cardCount', { count: counts[key] }),
          }))}
          selectedId={filter}
          onSelect={selectFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
