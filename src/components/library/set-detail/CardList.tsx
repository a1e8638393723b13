import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';

import { VirtualList } from '@/components/ui/lists/VirtualList';
import { spacing } from '@/constants/theme';
import { listCardPreviews, type CardPreview } from '@/db/cards/cards';
import type { SetSummary } from '@/db/library/library-summary';
import type { CardSelection } from '@/hooks/library/use-card-selection';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { CardListHeading } from './CardListHeading';
import { CardRow } from './CardRow';

const FIRST_PAGE_SIZE = 100;

export type CardListHandle = {
  /** Centers the card at `cardIndex`, or names its position if no row was rendered that far. */
  scrollToCard: (cardIndex: number) => void;
};

type Props = {
  set: SetSummary;
  selection: CardSelection;
  ref: Ref<CardListHandle>;
  /** The panels that scroll above the cards. */
  children: ReactNode;
};

export function CardList({ set, selection, ref, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useRuntime();
  const listRef = useRef<FlatList<CardPreview>>(null);
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const cards = useQuery(listCardPreviews, set.id, limit);

  function showCardPosition(index: number): void {
    showToast({ message: t('setDetail.selection.reordered', { cardNumber: index + 1 }) });
  }

  useImperativeHandle(ref, () => ({
    scrollToCard(index) {
      if (index < cards.length) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
      else showCardPosition(index);
    },
  }));

  /** Doubling `limit` keeps the total number of rows read linear in the scroll distance. */
  function loadNextPage(): void {
    if (limit < set.cardCount) setLimit(2 * limit);
  }

  return (
    <VirtualList
      ref={listRef}
      data={cards}
      onEndReached={loadNextPage}
      onScrollToIndexFailed={({ index }) => showCardPosition(index)}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <CardListHeading set={set} selection={selection} />
        </View>
      }
      renderItem={({ item, index }) => (
        <CardRow
          {...item}
          isFirst={index === 0}
          isLast={index === set.cardCount - 1}
          isSelected={selection.selectedIds?.has(item.id)}
          onToggle={selection.toggleCard}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.xs } });
