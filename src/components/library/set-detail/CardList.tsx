import {
  useDeferredValue,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';

import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { spacing } from '@/constants/theme';
import { listCardRows, type ListedCard } from '@/db/set-detail/card-rows';
import type { ListFilter, SetDetails } from '@/db/set-detail/set-details';
import type { CardSelection } from '@/hooks/library/use-card-selection';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { CardRow } from './CardRow';

const FIRST_PAGE_SIZE = 50;

export type CardListHandle = {
  /** Centers the card at `cardIndex`, or names its position if no row was rendered that far. */
  scrollToCard: (cardIndex: number) => void;
  scrollToHeading: () => void;
};

type Props = {
  set: SetDetails;
  filter: ListFilter;
  selection: CardSelection;
  ref: Ref<CardListHandle>;
  heading: ReactNode;
  /** The panels that scroll above `heading`. */
  children: ReactNode;
};

export function CardList({ set, filter, selection, ref, heading, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useRuntime();
  const listRef = useRef<FlatList<ListedCard>>(null);
  const [panelsHeight, setPanelsHeight] = useState(0);
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  // The panels open without rows. Each page follows in a render that yields to input.
  const deferredLimit = useDeferredValue(limit, 0);
  const cards = useQuery(listCardRows, set.id, filter, deferredLimit);
  const cardCount = set.counts[filter];
  // Starting or ending a selection changes every mounted row.
  const selectedIds = useDeferredValue(selection.selectedIds);

  function showCardPosition(index: number): void {
    showToast({ message: t('setDetail.selection.reordered', { cardNumber: index + 1 }) });
  }

  useImperativeHandle(ref, () => ({
    scrollToCard(index) {
      if (index < cards.length) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
      else showCardPosition(index);
    },
    scrollToHeading: () => listRef.current?.scrollToOffset({ offset: panelsHeight + spacing.sm }),
  }));

  /** Doubling `limit` keeps the total number of rows read linear in the scroll distance. */
  function loadNextPage(): void {
    if (limit === deferredLimit && limit < cardCount) setLimit(2 * limit);
  }

  return (
    <VirtualList
      ref={listRef}
      data={cards}
      onEndReached={loadNextPage}
      onScrollToIndexFailed={({ index }) => showCardPosition(index)}
      ListHeaderComponent={
        <View style={styles.header}>
          <View
            onLayout={({ nativeEvent }) => setPanelsHeight(nativeEvent.layout.height)}
            style={styles.panels}
          >
            {children}
          </View>
          <DeferredContent>{heading}</DeferredContent>
        </View>
      }
      renderItem={({ item, index }) => (
        <CardRow
          card={item}
          setName={set.name}
          isFirst={index === 0}
          isLast={index === cardCount - 1}
          isSelected={selectedIds?.has(item.id)}
          onToggle={selection.toggleCard}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  panels: { gap: spacing.md },
});
