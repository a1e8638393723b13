import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { ListFilter, SetDetails } from '@/db/set-detail/set-details';
import type { CardSelection } from '@/hooks/library/use-card-selection';

import { CardFilterChips } from './CardFilterChips';

type Props = {
  set: SetDetails;
  filter: ListFilter;
  selection: CardSelection;
  onChangeFilter: (filter: ListFilter) => void;
  onStartSelection: () => void;
};

export function CardListHeading({
  set,
  filter,
  selection,
  onChangeFilter,
  onStartSelection,
}: Props): ReactNode {
  const { t } = useTranslation();

  function changeFilter(nextFilter: ListFilter): void {
    // An action must not reach a selected card that the filter hides.
    if (selection.selectedIds) selection.selectNone();
    onChangeFilter(nextFilter);
  }

  return (
    <View style={styles.heading}>
      <View style={styles.chips}>
        <CardFilterChips counts={set.counts} filter={filter} onChange={changeFilter} />
      </View>
      {selection.selectedIds === null && (
        <View style={styles.chips}>
          <Chip label={t('setDetail.select')} onPress={onStartSelection} />
          <Chip
            label={t('setDetail.add')}
            aria-label={t('setDetail.addCard')}
            symbol={icons.add}
            onPress={() => router.navigate({ pathname: '/cards/new', params: { setId: set.id } })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
