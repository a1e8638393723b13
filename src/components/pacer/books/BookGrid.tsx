import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Icon } from '@/components/ui/content/Icon';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { listBooks, type BookStatus } from '@/db/pacer/books';
import { useQuery } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';

import { openNewBookForm } from './book-navigation';
import { BookTile } from './BookTile';

const PAGE_SIZE = 15;
const MIN_COLUMN_WIDTH = 110;
const MIN_WIDE_COLUMN_WIDTH = 140;

type Props = { status: BookStatus };

export function BookGrid({ status }: Props): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, isLargeText, isTablet } = useViewport();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const books = useQuery(listBooks, status, limit);
  const minColumnWidth = isLargeText || isTablet ? MIN_WIDE_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
  const columnCount = Math.max(2, Math.floor(contentWidth / minColumnWidth));
  const tileWidth = (contentWidth - (columnCount - 1) * spacing.md) / columnCount;

  return (
    <VirtualList
      // `FlatList` cannot change `numColumns` while mounted.
      key={columnCount}
      data={books}
      numColumns={columnCount}
      columnWrapperStyle={styles.row}
      onEndReached={() => setLimit(books.length + PAGE_SIZE)}
      renderItem={({ item }) => <BookTile book={item} width={tileWidth} />}
      ListEmptyComponent={
        <EmptyState
          title={t(`pacer.books.empty.${status}.title`)}
          message={t(`pacer.books.empty.${status}.message`)}
          illustration={<Icon symbol={icons.books} size={52} color={moduleColors.pacer} />}
        >
          {status === 'reading' && (
            <Button label={t('pacer.books.add')} onPress={openNewBookForm} />
          )}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md, paddingVertical: spacing.md } });
