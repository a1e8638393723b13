import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { spacing } from '@/constants/theme';
import type { Book } from '@/db/pacer/books';
import { useViewport } from '@/hooks/ui/use-viewport';
import { describeBookPage } from '@/i18n/timer-text';

import { openBook } from './book-navigation';
import { BookCover } from './BookCover';
import { BookProgress } from './BookProgress';

type Props = { book: Book };

export function SelectedBookPanel({ book }: Props): ReactNode {
  const { isCompact, isLargeText } = useViewport();
  return (
    <ScalePressable
      aria-label={`${book.title}, ${describeBookPage(book)}`}
      onPress={() => openBook(book.id)}
    >
      <BlurSurface isPadded style={styles.panel}>
        {!isLargeText && <BookCover book={book} width={isCompact ? 60 : 80} />}
        <View style={styles.details}>
          <Text variant={isCompact ? 'bodyStrong' : 'heading'} numberOfLines={2}>
            {book.title}
          </Text>
          <BookProgress book={book} />
        </View>
      </BlurSurface>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, gap: spacing.xs },
});
