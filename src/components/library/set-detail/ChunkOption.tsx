import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MasteryRing } from '@/components/study/mastery/MasteryRing';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { colors, radii } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import { getChunkMasteryCounts } from '@/db/study/chunk-progress';
import { useQuery } from '@/hooks/runtime/use-query';
import { useTheme } from '@/hooks/ui/use-theme';
import { getChunkRange } from '@/lib/study/chunks';
import { getKnownPercent } from '@/lib/study/mastery';

export const CHUNK_OPTION_SIZE = 50;
const RING_DIAMETER = 42;

type Props = {
  set: SetSummary;
  chunkIndex: number;
  chunkSize: number;
  isSelected: boolean;
  onPress: () => void;
};

export function ChunkOption({ set, chunkIndex, chunkSize, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const counts = useQuery(getChunkMasteryCounts, set.id, chunkIndex, chunkSize);
  const percent = getKnownPercent(counts);
  const chunkNumber = chunkIndex + 1;
  const { startIndex, endIndex } = getChunkRange(chunkIndex, set.cardCount, chunkSize);
  const description = t('setDetail.chunks.description', {
    count: endIndex - startIndex,
    chunkNumber,
    first: startIndex + 1,
    last: endIndex,
  });

  return (
    <ScalePressable
      role="radio"
      aria-label={
        percent > 0 ? `${description}, ${t('library.progress.known', { percent })}` : description
      }
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { borderColor: isSelected ? accent : 'transparent' }]}
    >
      <MasteryRing counts={counts} diameter={RING_DIAMETER}>
        <Text
          variant={chunkNumber < 100 ? 'button' : 'label'}
          color={colors.text}
          maxFontSizeMultiplier={1}
        >
          {chunkNumber}
        </Text>
      </MasteryRing>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: CHUNK_OPTION_SIZE,
    height: CHUNK_OPTION_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
