import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { PassageBlock, PassageWord } from '@/lib/memorization/passage';

import { WordCell, type WordStatus } from './WordCell';

type Props = {
  block: PassageBlock;
  getStatus: (word: PassageWord) => WordStatus;
  onPressMask?: (word: PassageWord) => void;
};

export function WordBlock({
  block: { label, words, isRightToLeft },
  getStatus,
  onPressMask,
}: Props): ReactNode {
  const { t } = useTranslation();
  const variant = useViewport().isCompact ? 'body' : 'lead';
  const maskLabel = t('memorize.hiddenWord');

  return (
    <View style={styles.block}>
      {label !== '' && <Text variant="caption">{label}</Text>}
      <View style={[styles.words, isRightToLeft && styles.reversed]}>
        {words.map((word) => (
          <WordCell
            key={word.index}
            word={word}
            status={getStatus(word)}
            variant={variant}
            isRightToLeft={isRightToLeft}
            maskLabel={maskLabel}
            onPressMask={onPressMask}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs, paddingBottom: spacing.lg },
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
});
