import { startTransition, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { Slider } from '@/components/ui/inputs/Slider';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { spacing } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import type { ChunkChoice } from '@/hooks/study/use-chunk-choice';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getChunkCount, MAX_CHUNK_SIZE, MIN_CHUNK_SIZE } from '@/lib/study/chunks';

import { ChunkPicker } from './ChunkPicker';

const HEADING_CHARACTER_WIDTH = 8.5;

type Props = { set: SetSummary; choice: ChunkChoice };

export function ChunkPanel({ set, choice }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const [draggedSize, setDraggedSize] = useState<number | null>(null);
  const chunkSize = draggedSize ?? choice.chunkSize;
  const chunkCount = getChunkCount(set.cardCount, chunkSize);
  // Both labels keep their widest size, so that the slider does not move during a drag.
  const widestHeading = t('setDetail.chunks.count', {
    count: getChunkCount(set.cardCount, MIN_CHUNK_SIZE),
  });

  /** The labels update at once, and the rest of the screen in a render that yields to the drag. */
  function previewChunkSize(size: number): void {
    setDraggedSize(size);
    startTransition(() => choice.previewChunkSize(size));
  }

  function saveChunkSize(size: number): void {
    setDraggedSize(null);
    choice.saveChunkSize(size);
  }

  const slider = (
    <Slider
      label={t('setDetail.chunks.sizeLabel')}
      value={chunkSize}
      min={MIN_CHUNK_SIZE}
      max={MAX_CHUNK_SIZE}
      step={1}
      onChange={previewChunkSize}
      onChangeEnd={saveChunkSize}
    />
  );

  return (
    <BlurSurface style={styles.panel}>
      <View style={styles.summary}>
        <Text
          role="heading"
          variant="bodyStrong"
          style={{ minWidth: widestHeading.length * HEADING_CHARACTER_WIDTH }}
        >
          {t('setDetail.chunks.count', { count: chunkCount })}
        </Text>
        {!isLargeText && <View style={styles.slider}>{slider}</View>}
        <Text variant="footnote" style={styles.size}>
          {t(chunkCount === 1 ? 'setDetail.chunks.maxSize' : 'setDetail.chunks.size', {
            chunkSize,
          })}
        </Text>
      </View>
      {isLargeText && slider}
      {chunkCount > 1 && <ChunkPicker set={set} choice={choice} />}
      {set.lastStudiedAt === null && (
        <Text variant="footnote" style={styles.explanation}>
          {t('setDetail.chunks.explanation')}
        </Text>
      )}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  slider: { flex: 1 },
  size: { minWidth: 56, textAlign: 'right' },
  explanation: { marginBottom: spacing.sm },
});
