import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { selectHiddenWords, type HiddenPercent } from '@/lib/memorization/fade';
import type { PassageBlock, PassageWord } from '@/lib/memorization/passage';

import { WordBlock } from './WordBlock';
import type { WordStatus } from './WordCell';

const PEEK_DURATION_MS = 2000;
/** A block can hold 80 words, so the list mounts few at a time. */
const BATCH_BLOCK_COUNT = 4;

type Props = { blocks: PassageBlock[]; hiddenPercent: HiddenPercent };

/** A passage with `hiddenPercent` of its words hidden. A tap shows one of them briefly. */
export function FadedText({ blocks, hiddenPercent }: Props): ReactNode {
  const listRef = useRef<FlatList<PassageBlock>>(null);
  const [peekedWord, setPeekedWord] = useState<PassageWord | null>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [hiddenPercent]);

  useEffect(() => {
    if (!peekedWord) return;
    AccessibilityInfo.announceForAccessibility(peekedWord.text);
    const timeout = setTimeout(() => setPeekedWord(null), PEEK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [peekedWord]);

  function renderBlock(block: PassageBlock): ReactElement {
    const hiddenWords = selectHiddenWords(block.words, hiddenPercent);
    function getStatus(word: PassageWord): WordStatus {
      if (!hiddenWords.has(word)) return 'visible';
      return word === peekedWord ? 'peeked' : 'hidden';
    }
    return <WordBlock block={block} getStatus={getStatus} onPressMask={setPeekedWord} />;
  }

  return (
    <FlatList
      ref={listRef}
      tabIndex={0}
      data={blocks}
      keyExtractor={(block) => String(block.startIndex)}
      renderItem={({ item }) => renderBlock(item)}
      initialNumToRender={BATCH_BLOCK_COUNT}
      maxToRenderPerBatch={BATCH_BLOCK_COUNT}
      windowSize={3}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.xl } });
