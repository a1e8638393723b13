import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { colors, moduleColors, spacing } from '@/constants/theme';
import { listBooks } from '@/db/pacer/books';
import { useSelectBook } from '@/hooks/pacer/use-selected-book';
import { useQuery } from '@/hooks/runtime/use-query';
import { useTheme } from '@/hooks/ui/use-theme';

import { BookCover } from './BookCover';

/** The bookshelf screen lists the rest. */
const MAX_BOOK_COUNT = 10;
const COVER_WIDTH = 54;

type Props = { selectedBookId: string | null };

/** A row of the covers of recently opened books, followed by "No book". */
export function BookPicker({ selectedBookId }: Props): ReactNode {
  const { t } = useTranslation();
  const { translucentFill } = useTheme();
  const books = useQuery(listBooks, 'reading', MAX_BOOK_COUNT);
  const selectBook = useSelectBook();

  function renderOption(bookId: string | null, label: string, content: ReactNode): ReactNode {
    const isSelected = bookId === selectedBookId;
    return (
      <ScalePressable
        key={bookId}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => selectBook(bookId)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        {content}
      </ScalePressable>
    );
  }

  if (books.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={t('pacer.books.choice')} style={styles.options}>
        {books.map((book) =>
          renderOption(book.id, book.title, <BookCover book={book} width={COVER_WIDTH} />),
        )}
        {renderOption(
          null,
          t('pacer.books.none'),
          <View style={[styles.blankCover, { backgroundColor: translucentFill }]}>
            <Text variant="footnote" color={colors.text} maxFontSizeMultiplier={1.3} isCentered>
              {t('pacer.books.none')}
            </Text>
          </View>,
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  options: { flexDirection: 'row', gap: spacing.xs },
  option: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: spacing.sm,
  },
  selectedOption: { borderColor: moduleColors.pacer },
  blankCover: {
    flexGrow: 1,
    justifyContent: 'center',
    width: COVER_WIDTH,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: spacing.xs,
  },
});
