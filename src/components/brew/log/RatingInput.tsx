import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Star } from '@/components/ui/content/Star';
import { sizes, spacing } from '@/constants/theme';

const STAR_COUNTS = [1, 2, 3, 4, 5];

type Props = { rating: number | null; onChange: (rating: number | null) => void };

/** Pressing the selected star clears the rating. */
export function RatingInput({ rating, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('brew.feedback.rating')} style={styles.row}>
      {STAR_COUNTS.map((starCount) => (
        <ScalePressable
          key={starCount}
          role="radio"
          aria-label={t('brew.feedback.starCount', { count: starCount })}
          aria-checked={starCount === rating}
          onPress={() => onChange(starCount === rating ? null : starCount)}
          style={styles.target}
        >
          <Star isFilled={starCount <= (rating ?? 0)} size={34} />
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
