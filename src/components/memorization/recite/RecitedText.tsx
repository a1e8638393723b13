import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { CardPanel } from '@/components/study/card/CardPanel';
import { Text } from '@/components/ui/content/Text';
import { FieldError } from '@/components/ui/inputs/FieldError';
import { sizes, spacing } from '@/constants/theme';
import { useCue } from '@/hooks/memorization/use-cue';
import { useViewport } from '@/hooks/ui/use-viewport';
import { MAX_BLOCK_LENGTH, type Passage, type PassageBlock } from '@/lib/memorization/passage';
import { isCurrentWordMissed, type Recitation } from '@/lib/memorization/recitation';
import { hasUnspacedScript } from '@/lib/text/tokenize-words';

import { RecitedBlock } from './RecitedBlock';

/** Blocks that end further back than this are unmounted, which bounds the work per keystroke. */
const HISTORY_WORD_COUNT = 120;

type Props = {
  passage: Passage;
  recitation: Recitation;
  currentBlock: PassageBlock;
  contextLabel?: string;
  /** Defaults to the label of the current part. */
  partLabel?: string;
};

/** The text so far. It ends with the current word, so scrolling to the end keeps that in view. */
export function RecitedText({
  passage,
  recitation,
  currentBlock,
  contextLabel,
  partLabel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const { isCompact, isLargeText } = useViewport();
  const { wordIndex, missedIndexes } = recitation;
  const { part } = currentBlock;
  const cue = useCue(part);
  const hasSpaceForMessage = !(isCompact && isLargeText);
  const hasMistake = isCurrentWordMissed(recitation);
  const firstBlockIndex = passage.wordBlocks[wordIndex - HISTORY_WORD_COUNT]?.blockIndex ?? 0;
  const recentMissedIndexes = new Set(
    missedIndexes.slice(-(HISTORY_WORD_COUNT + MAX_BLOCK_LENGTH)),
  );

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.container} onLayout={scrollToEnd}>
      <CardPanel
        card={part.card}
        contextLabel={[contextLabel, partLabel ?? part.label].filter(Boolean).join(' · ')}
        spokenSide={cue?.spokenSide}
        scrollViewRef={scrollViewRef}
      >
        <View onLayout={scrollToEnd}>
          {passage.blocks.slice(firstBlockIndex, currentBlock.blockIndex + 1).map((block) => (
            <RecitedBlock
              key={block.blockIndex}
              block={block}
              wordIndex={Math.min(wordIndex, block.endIndex)}
              missedIndexes={recentMissedIndexes}
            />
          ))}
          {hasSpaceForMessage && hasMistake && (
            <FieldError message={t('memorize.recite.mistake')} />
          )}
          {hasSpaceForMessage && !hasMistake && wordIndex === 0 && !(cue && isCompact) && (
            <Text variant="secondary">
              {hasUnspacedScript(part.initials)
                ? t('memorize.recite.characterInstruction')
                : t('memorize.recite.instruction')}
            </Text>
          )}
        </View>
      </CardPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md },
});
