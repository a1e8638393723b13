import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { DrawingPaths } from '@/components/timers/artwork/DrawingPaths';
import { buildEllipse, repeatPath, type Drawing } from '@/components/timers/artwork/shapes';
import { Text } from '@/components/ui/content/Text';
import { moduleColors, spacing } from '@/constants/theme';
import type { Book } from '@/db/pacer/books';
import { useViewport } from '@/hooks/ui/use-viewport';

import { BookCover } from './BookCover';

const COVER_WIDTH_TO_SCREEN_HEIGHT_RATIO = 0.14;
const CONFETTI_ANIMATION = ZoomIn.duration(450);

function buildSparkle(x: number, y: number, radius: number): string {
  const center = `Q${x} ${y}`;
  return `M${x} ${y - radius}${center} ${x + radius} ${y}${center} ${x} ${y + radius}${center} ${x - radius} ${y}${center} ${x} ${y - radius}Z`;
}

const CONFETTI: Drawing = {
  outerHalo: { path: buildEllipse(130, 110, 108), color: moduleColors.pacer, opacity: 0.1 },
  innerHalo: { path: buildEllipse(130, 110, 88), color: moduleColors.pacer, opacity: 0.14 },
  sparkles: {
    path: repeatPath(buildSparkle, [
      [44, 46, 14],
      [218, 66, 10],
      [226, 168, 14],
      [30, 150, 8],
      [168, 14, 7],
    ]),
    color: moduleColors.brew,
  },
  dots: {
    path: repeatPath(buildEllipse, [
      [88, 16, 3],
      [246, 112, 3.4],
      [14, 96, 3],
      [62, 196, 3.4],
      [206, 28, 2.4],
    ]),
    color: moduleColors.ambience,
  },
  streamers: {
    path: 'M52 104l-9 5M204 122l9 3M122 12l-2-8M190 202l5 8M58 166l-7 7M238 34l7-6',
    color: moduleColors.study,
    strokeWidth: 3.4,
  },
};

type Props = { book: Book };

/** A large cover with the title and the author. A finished book is celebrated. */
export function BookHeader({ book }: Props): ReactNode {
  const { t } = useTranslation();
  const coverWidth = Math.round(useViewport().height * COVER_WIDTH_TO_SCREEN_HEIGHT_RATIO);
  const isFinished = book.finishedAt !== null;

  return (
    <View style={styles.container}>
      <View style={[styles.artwork, { height: coverWidth * (isFinished ? 2.2 : 1.7) }]}>
        {isFinished && (
          <Animated.View aria-hidden entering={CONFETTI_ANIMATION} style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 260 220">
              <DrawingPaths drawing={CONFETTI} />
            </Svg>
          </Animated.View>
        )}
        <BookCover book={book} width={coverWidth} />
      </View>
      {isFinished && (
        <Text variant="label" color={moduleColors.pacer} isCentered>
          {t('pacer.books.finished')}
        </Text>
      )}
      <Text role="heading" variant="heading" isCentered>
        {book.title}
      </Text>
      {book.author && (
        <Text variant="secondary" isCentered>
          {book.author}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  artwork: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xs },
});
