import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { moduleColors, spacing } from '@/constants/theme';
import type { Book } from '@/db/pacer/books';
import { describeBookPage, describeDuration } from '@/i18n/timer-text';
import { estimateRemainingSec } from '@/lib/pacer/book';

type Props = { book: Book };

/** The current page and, for a book with a page count, its progress and the time left. */
export function BookProgress({ book }: Props): ReactNode {
  const { t } = useTranslation();
  const remainingSec = estimateRemainingSec(book);

  return (
    <View style={styles.container}>
      <Text variant="footnote">{describeBookPage(book)}</Text>
      {book.pageCount !== null && (
        <ProgressBar
          label={describeBookPage(book)}
          value={book.currentPage}
          total={book.pageCount}
          color={moduleColors.pacer}
          isContinuous
        />
      )}
      {remainingSec > 0 && (
        <Text variant="footnote">
          {t('pacer.books.timeLeft', { duration: describeDuration(remainingSec) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
