import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, VirtualizedList } from 'react-native';

import { spacing } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import type { ChunkChoice } from '@/hooks/study/use-chunk-choice';
import { useViewport } from '@/hooks/ui/use-viewport';
import { clampNumber } from '@/lib/number/clamp-number';
import { getChunkCount } from '@/lib/study/chunks';

import { CHUNK_OPTION_SIZE, ChunkOption } from './ChunkOption';

const MAX_OPTION_WIDTH = 64;
/** The list's padding and the panel's border, on both sides. */
const TOTAL_INSET = 2 * (spacing.md + 1);

/** When the options overflow, half of one shows at the edge to signal that the list scrolls. */
function getOptionWidth(chunkCount: number, listWidth: number): number {
  const visibleCount = Math.floor(listWidth / CHUNK_OPTION_SIZE);
  if (chunkCount > visibleCount) return listWidth / (visibleCount - 0.6);
  return Math.min(listWidth / chunkCount, MAX_OPTION_WIDTH);
}

type Props = { set: SetSummary; choice: ChunkChoice };

/** A horizontal list of chunks that keeps the chosen one centered. */
export function ChunkPicker({ set, choice }: Props): ReactNode {
  const { t } = useTranslation();
  const listWidth = useViewport().contentWidth - TOTAL_INSET;
  const listRef = useRef<VirtualizedList<number>>(null);

  const { chunkIndex, chunkSize, selectChunk } = choice;
  const chunkCount = getChunkCount(set.cardCount, chunkSize);
  const optionWidth = getOptionWidth(chunkCount, listWidth);
  const centeredOffset = (chunkIndex + 0.5) * optionWidth - listWidth / 2;
  const scrollOffset = Math.round(
    clampNumber(centeredOffset, 0, Math.max(0, chunkCount * optionWidth - listWidth)),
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
      windowSize={3}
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
  list: { marginHorizontal: -spacing.lg, marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.md },
});
