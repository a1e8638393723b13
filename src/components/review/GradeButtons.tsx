import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { suggestGrade } from '@/lib/memorization/review-recitation';
import { applyGrade } from '@/lib/srs/apply-grade';
import { GRADES, type Grade, type ReviewState } from '@/lib/srs/types';

import { GradeButton } from './GradeButton';

type Props = {
  reviewState: ReviewState;
  /** The accuracy of a recitation, from which a grade is suggested. */
  recitedPercent: number | null;
  onGrade: (grade: Grade) => void;
};

/** The four grades, each with the interval that it would give. */
export function GradeButtons({ reviewState, recitedPercent, onGrade }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const preferences = useSetting('review');

  return (
    <>
      {recitedPercent !== null && (
        <Text variant="caption" maxFontSizeMultiplier={1.5} isCentered>
          {t('memorize.review.suggestion', {
            percent: recitedPercent,
            grade: t(`review.grades.${suggestGrade(recitedPercent)}`),
          })}
        </Text>
      )}
      <View style={styles.row}>
        {GRADES.map((grade) => (
          <GradeButton
            key={grade}
            grade={grade}
            intervalDays={applyGrade(reviewState, grade, now, preferences).intervalDays}
            isSuggested={recitedPercent !== null && grade === suggestGrade(recitedPercent)}
            onPress={() => onGrade(grade)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
