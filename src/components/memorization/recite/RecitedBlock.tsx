import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { PassageBlock } from '@/lib/memorization/passage';

import { CueView } from '../text/CueView';
import { WordBlock } from '../text/WordBlock';
import type { WordStatus } from '../text/WordCell';

type Props = {
  block: PassageBlock;
  /** The current word, clamped to `block.endIndex` so that a finished block does not render again. */
  wordIndex: number;
  missedIndexes: ReadonlySet<number>;
};

export const RecitedBlock = memo(function RecitedBlock({
  block,
  wordIndex,
  missedIndexes,
}: Props): ReactNode {
  function getStatus(index: number): WordStatus {
    const isMissed = missedIndexes.has(index);
    if (index === wordIndex) return isMissed ? 'currentMissed' : 'current';
    return isMissed ? 'missed' : 'visible';
  }

  return (
    <View style={block.isPartStart && block.blockIndex > 0 && styles.laterPart}>
      {block.isPartStart && <CueView part={block.part} />}
      <WordBlock block={block} getStatus={getStatus} lastWordIndex={wordIndex} />
    </View>
  );
});

const styles = StyleSheet.create({ laterPart: { paddingTop: spacing.md } });
