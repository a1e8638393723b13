import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/cards/media/StoredImage';
import { GradientDrawing } from '@/components/timers/artwork/GradientDrawing';
import { Text } from '@/components/ui/content/Text';
import { colors } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import type { Book } from '@/db/pacer/books';
import { clampNumber } from '@/lib/number/clamp-number';

import { COVER_VIEW_BOX, getCoverDesign } from './cover-designs';

/** Returns the font size, as a share of the cover's width, at which no word of `title` breaks. */
function getFontSizeRatio(title: string): number {
  const longestWordLength = Math.max(...title.split(/\s+/).map((word) => word.length));
  return clampNumber(1.25 / Math.max(longestWordLength, title.length / 3), 0.1, 0.17);
}

type Props = { book: Pick<Book, 'title' | 'coverFileName'>; width: number };

/** The book's photo, or a cover drawn from its title. Decorative: the caller names the book. */
export function BookCover({ book: { title, coverFileName }, width }: Props): ReactNode {
  const design = getCoverDesign(title);
  const frame = {
    width,
    height: (width * COVER_VIEW_BOX.height) / COVER_VIEW_BOX.width,
    borderRadius: width * 0.08,
  };
  if (coverFileName)
    return <StoredImage fileName={coverFileName} contentFit="cover" style={frame} />;

  const fontSize = width * getFontSizeRatio(title);
  return (
    <View aria-hidden style={[styles.cover, frame]}>
      <GradientDrawing viewBox={COVER_VIEW_BOX} {...design} />
      <Text
        color={colors.text}
        numberOfLines={4}
        allowFontScaling={false}
        style={[
          styles.title,
          {
            fontSize,
            lineHeight: fontSize * 1.2,
            marginTop: width * 0.12,
            marginLeft: width * 0.14,
            marginRight: width * 0.03,
          },
        ]}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  title: { fontFamily: fonts.bold },
});
