import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';

import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { selectHiddenIndexes, type HiddenPercent } from '@/lib/memorization/fade';
import type { PassageBlock, PassageCell, PassagePart } from '@/lib/memorization/passage';

import { PartHeading } from './PartHeading';
import { WordBlock } from '../text/WordBlock';
import type { WordStatus } from '../text/WordCell';

const PEEK_DURATION_MS = 2000;
/** A block can hold 80 words, so the list mounts few at a time. */
const BATCH_BLOCK_COUNT = 4;

type Props = {
  blocks: PassageBlock[];
  missCounts: number[];
  hiddenPercent: HiddenPercent;
  getPartLabel: (part: PassagePart) => string;
  /** Receives the index of the last part that is on screen. It must not change between renders. */
  onShowPart: (partIndex: number) => void;
};

/** A passage with `hiddenPercent` of its words hidden. A tap shows one of them briefly. */
export function FadedText({
  blocks,
  missCounts,
  hiddenPercent,
  getPartLabel,
  onShowPart,
}: Props): ReactNode {
  const listRef = useRef<FlatList<PassageBlock>>(null);
  const [peekedWord, setPeekedWord] = useState<PassageCell | null>(null);
  const hiddenIndexes = selectHiddenIndexes(missCounts, hiddenPercent);
  useAnnouncement(peekedWord?.text);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hiddenPercent]);

  useEffect(() => {
    if (!peekedWord) return;
    const timeout = setTimeout(() => setPeekedWord(null), PEEK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [peekedWord]);

  // `FlatList` requires the same function for its lifetime.
  const reportLastPart = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<PassageBlock>[] }) =>
      onShowPart(viewableItems.at(-1)?.item.part.partIndex ?? 0),
    [onShowPart],
  );

  function getStatus(wordIndex: number): WordStatus {
    if (hiddenIndexes.has(wordIndex)) return wordIndex === peekedWord?.index ? 'peeked' : 'hidden';
    return missCounts[wordIndex] ? 'previouslyMissed' : 'visible';
  }

  return (
    <BlurSurface radius={radii.card} style={styles.panel}>
      <FlatList
        ref={listRef}
        tabIndex={0}
        data={blocks}
        keyExtractor={(block) => String(block.blockIndex)}
        renderItem={({ item: block }) => (
          <>
            {block.isPartStart && (
              <PartHeading part={block.part} label={getPartLabel(block.part)} />
            )}
            <View style={styles.block}>
              <WordBlock
                block={block}
                getStatus={getStatus}
                onPressGap={hiddenPercent > 0 ? setPeekedWord : undefined}
              />
            </View>
          </>
        )}
        onViewableItemsChanged={reportLastPart}
        initialNumToRender={BATCH_BLOCK_COUNT}
        maxToRenderPerBatch={BATCH_BLOCK_COUNT}
        windowSize={3}
        indicatorStyle="white"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, marginHorizontal: sizes.screenMargin, marginTop: spacing.xs },
  list: { flexGrow: 0 },
  content: { paddingBottom: spacing.lg },
  block: { paddingHorizontal: spacing.xl },
});
