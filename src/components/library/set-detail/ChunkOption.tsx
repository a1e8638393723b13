import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { colors, moduleColors, radii, sizes, spacing } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import { isChunkFinished } from '@/db/study/chunk-progress';
import { useQuery } from '@/hooks/runtime/use-query';
import { useTheme } from '@/hooks/ui/use-theme';
import { getChunkRange } from '@/lib/study/chunks';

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
  const isFinished = useQuery(isChunkFinished, set.id, chunkIndex, chunkSize);

  const { startIndex, endIndex } = getChunkRange(chunkIndex, set.cardCount, chunkSize);
  const first = startIndex + 1;
  const last = endIndex;
  const description = t('setDetail.chunks.description', {
    count: endIndex - startIndex,
    chunkNumber: chunkIndex + 1,
    first,
    last,
  });
  const unselectedColor = isFinished ? moduleColors.study : colors.text;
  const color = isSelected ? colors.onAccent : unselectedColor;

  return (
    <ScalePressable
      role="radio"
      aria-label={isFinished ? t('setDetail.chunks.finished', { description }) : description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && { backgroundColor: accent }]}
    >
      <Icon symbol={isFinished ? icons.check : icons.bird} size={16} color={color} />
      <Text variant="caption" color={color} numberOfLines={1}>
        {first === last ? first : `${first}–${last}`}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
});
