import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ListSection } from '@/components/ui/lists/ListSection';
import { colors, spacing } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import { getWordExcerpt, type Passage } from '@/lib/memorization/passage';

const MAX_ROW_COUNT = 50;

type Props = { passage: Passage; missedIndexes: readonly number[] };

/** Lists each missed word with its adjacent words, which identify a common word such as "the". */
export function MissedWordList({ passage, missedIndexes }: Props): ReactNode {
  const { t } = useTranslation();
  const omittedCount = missedIndexes.length - MAX_ROW_COUNT;

  return (
    <ListSection
      title={t('memorize.recite.missedWords')}
      footnote={
        omittedCount > 0 ? t('memorize.recite.moreMissedWords', { count: omittedCount }) : undefined
      }
    >
      {missedIndexes.slice(0, MAX_ROW_COUNT).map((wordIndex) => {
        const { textBefore, text, textAfter } = getWordExcerpt(passage, wordIndex);
        return (
          <Text key={wordIndex} variant="secondary" style={styles.row}>
            {textBefore}
            <Text variant="secondary" color={colors.dangerText} style={styles.missedWord}>
              {text}
            </Text>
            {textAfter}
          </Text>
        );
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  missedWord: { fontFamily: fonts.bold },
});
