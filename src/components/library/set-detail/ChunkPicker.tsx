import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, VirtualizedList } from 'react-native';

import { spacing } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import type { ChunkChoice } from '@/hooks/study/use-chunk-choice';
import { useViewport } from '@/hooks/ui/use-viewport';
import { clampNumber } from '@/lib/number/clamp-number';
import { getChunkCount } from '@/lib/study/chunks';

import { ChunkOption } from './ChunkOption';

const LABEL_CHARACTER_WIDTH = 8;
/** The icon, the padding and the margins around an option's label. */
const OPTION_FRAME_WIDTH = 44;
/** The list's padding and the panel's border, on both sides. */
const TOTAL_INSET = 2 * (spacing.md + 1);

/** Returns the width that fits the longest label of a set, such as `281–300`. */
function getMinOptionWidth(cardCount: number, fontScale: number): number {
  const labelLength = `${cardCount}–${cardCount}`.length;
  return labelLength * LABEL_CHARACTER_WIDTH * fontScale + OPTION_FRAME_WIDTH;
}

type Props = { set: SetSummary; choice: ChunkChoice };

/** A horizontal list of chunks that keeps the chosen one centered. */
export function ChunkPicker({ set, choice }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const listWidth = useViewport().contentWidth - TOTAL_INSET;
  const listRef = useRef<VirtualizedList<number>>(null);

  const { chunkIndex, chunkSize, selectChunk } = choice;
  const chunkCount = getChunkCount(set.cardCount, chunkSize);
  const optionWidth = Math.max(getMinOptionWidth(set.cardCount, fontScale), listWidth / chunkCount);
  const centeredOffset = (chunkIndex + 0.5) * optionWidth - listWidth / 2;
  const scrollOffset = Math.round(
    clampNumber(centeredOffset, 0, chunkCount * optionWidth - listWidth),
  );

  const previousOffsetRef = useRef(scrollOffset);
  useEffect(() => {
    // An animation over a longer distance would pass options that are not rendered.
    const animated = Math.abs(scrollOffset - previousOffsetRef.current) < listWidth;
    if (scrollOffset !== previousOffsetRef.current)
      listRef.current?.scrollToOffset({ offset: scrollOffset, animated });
    previousOffsetRef.current = scrollOffset;
  }, [scrollOffset, listWidth]);

  return (
    <VirtualizedList<number>
      ref={listRef}
      role="radiogroup"
      aria-label={t('setDetail.chunks.choiceLabel')}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={chunkCount}
      getItemCount={() => chunkCount}
      getItem={(_, index) => index}
      getItemLayout={(_, index) => ({ index, length: optionWidth, offset: index * optionWidth })}
      keyExtractor={String}
      initialScrollIndex={Math.floor(scrollOffset / optionWidth)}
      initialNumToRender={Math.ceil(listWidth / optionWidth) + 1}
      windowSize={5}
      onContentSizeChange={() =>
        listRef.current?.scrollToOffset({ offset: scrollOffset, animated: false })
      }
      renderItem={({ index }) => (
        <View style={{ width: optionWidth }}>
          <ChunkOption
            set={set}
            chunkIndex={index}
            chunkSize={chunkSize}
            isSelected={index === chunkIndex}
            onPress={() => selectChunk(index)}
          />
        </View>
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
});
