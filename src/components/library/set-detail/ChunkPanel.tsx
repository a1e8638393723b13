import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { Slider } from '@/components/ui/inputs/Slider';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { spacing } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import type { ChunkChoice } from '@/hooks/study/use-chunk-choice';
import { getChunkCount, MAX_CHUNK_SIZE, MIN_CHUNK_SIZE } from '@/lib/study/chunks';

import { ChunkPicker } from './ChunkPicker';

type Props = { set: SetSummary; choice: ChunkChoice };

export function ChunkPanel({ set, choice }: Props): ReactNode {
  const { t } = useTranslation();
  const { chunkSize } = choice;
  const chunkCount = getChunkCount(set.cardCount, chunkSize);

  return (
    <BlurSurface isPadded style={styles.panel}>
      <View style={styles.summary}>
        <Text role="heading" variant="heading">
          {t('setDetail.chunks.count', { count: chunkCount })}
        </Text>
        <Text variant="secondary">
          {t(chunkCount === 1 ? 'setDetail.chunks.maxSize' : 'setDetail.chunks.size', {
            chunkSize,
          })}
        </Text>
      </View>
      <Slider
        label={t('setDetail.chunks.sizeLabel')}
        value={chunkSize}
        min={MIN_CHUNK_SIZE}
        max={MAX_CHUNK_SIZE}
        step={1}
        onChange={choice.previewChunkSize}
        onChangeEnd={choice.saveChunkSize}
      />
      {chunkCount > 1 && <ChunkPicker set={set} choice={choice} />}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
