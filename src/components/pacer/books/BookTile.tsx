import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { colors, moduleColors, spacing } from '@/constants/theme';
import type { Book } from '@/db/pacer/books';
import { useLocale } from '@/hooks/ui/use-locale';
import { describeBookPage } from '@/i18n/timer-text';

import { openBook } from './book-navigation';
import { BookCover } from './BookCover';

const MAX_FONT_SCALE = 1.5;

type Props = { book: Book; width: number };

export function BookTile({ book, width }: Props): ReactNode {
  const { formatDate } = useLocale();
  const { id, title, currentPage, pageCount, finishedAt } = book;
  const caption = finishedAt === null ? describeBookPage(book) : formatDate(finishedAt, 'date');

  return (
    <ScalePressable
      aria-label={`${title}, ${caption}`}
      onPress={() => openBook(id)}
      style={[styles.tile, { width }]}
    >
      <BookCover book={book} width={width} />
      <View>
        <Text
          variant="caption"
          color={colors.text}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="footnote" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </Text>
      </View>
      {finishedAt === null && pageCount !== null && (
        <ProgressBar
          label={caption}
          value={currentPage}
          total={pageCount}
          color={moduleColors.pacer}
          isContinuous
        />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.sm } });
