import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { FieldError } from '@/components/ui/inputs/FieldError';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { Passage, PassageWord } from '@/lib/memorization/passage';
import { isCurrentWordMissed, type Recitation } from '@/lib/memorization/recitation';

import { WordBlock } from './WordBlock';
import type { WordStatus } from './WordCell';

/** Blocks that start further back than this are unmounted. */
const MAX_RENDERED_WORD_COUNT = 300;

type Props = { passage: Passage; recitation: Recitation };

/** The text so far. It ends with the current word, so scrolling to the end keeps that in view. */
export function RecitedText({ passage, recitation }: Props): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const { wordIndex } = recitation;
  const { isCompact, isLargeText } = useViewport();
  const hasSpaceForMessage = !(isCompact && isLargeText);
  const hasMistake = isCurrentWordMissed(recitation);
  const missedIndexes = new Set(recitation.missedIndexes.slice(-MAX_RENDERED_WORD_COUNT));
  const blocks = passage.blocks
    .filter(
      ({ startIndex }) =>
        startIndex <= wordIndex && startIndex > wordIndex - MAX_RENDERED_WORD_COUNT,
    )
    .map((block) => ({ ...block, words: block.words.filter(({ index }) => index <= wordIndex) }));

  function getStatus({ index }: PassageWord): WordStatus {
    if (index === wordIndex) return hasMistake ? 'currentMissed' : 'current';
    return missedIndexes.has(index) ? 'missed' : 'visible';
  }

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      indicatorStyle="white"
      keyboardShouldPersistTaps="always"
      keyboardDismissMode="interactive"
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      {blocks.map((block) => (
        <WordBlock key={block.startIndex} block={block} getStatus={getStatus} />
      ))}
      {hasSpaceForMessage && hasMistake && <FieldError message={t('memorize.recite.mistake')} />}
      {hasSpaceForMessage && !hasMistake && wordIndex === 0 && (
        <Text variant="secondary">{t('memorize.recite.instruction')}</Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.xl } });
