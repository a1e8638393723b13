import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { applyOpacity, colors, masteryColors, spacing } from '@/constants/theme';
import { listRecentScores } from '@/db/practice-exam/exam-scores';
import { useQuery } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getScorePercent } from '@/lib/practice-exam/exam-items';

const MIN_COLUMN_WIDTH = 56;
const MAX_BAR_HEIGHT = 48;
const MAX_FONT_SCALE = 1.1;

type Props = {
  scopeId: string;
  /** The exam that has just finished. Alone, it makes no history. */
  currentExamId?: string;
};

/** A bar for each of the latest scores of a set or a folder, oldest first. */
export function ScoreHistory({ scopeId, currentExamId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const columnCount = Math.floor(useViewport().contentWidth / MIN_COLUMN_WIDTH);
  const scores = useQuery(listRecentScores, scopeId, columnCount);
  if (scores.every(({ id }) => id === currentExamId)) return null;

  return (
    <BlurSurface isPadded style={styles.panel}>
      <Text role="heading" variant="label">
        {t('practiceExam.history.title')}
      </Text>
      <View style={styles.chart}>
        {scores.map((score) => {
          const percent = getScorePercent(score);
          const isLatest = score === scores.at(-1);
          const date =
            score.id === currentExamId
              ? t('practiceExam.history.current')
              : formatDate(score.finishedAt, 'monthDay');
          return (
            <View
              key={score.id}
              accessible
              role="img"
              aria-label={t('practiceExam.history.entry', { date, percent })}
              style={styles.column}
            >
              <Text variant="caption" color={colors.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t('common.percent', { percent })}
              </Text>
              <View
                style={[
                  styles.bar,
                  isLatest && styles.latestBar,
                  { height: (MAX_BAR_HEIGHT * percent) / 100 },
                ]}
              />
              <Text variant="footnote" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {date}
              </Text>
            </View>
          );
        })}
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: 28,
    minHeight: 3,
    borderRadius: 6,
    backgroundColor: applyOpacity(masteryColors.known, 0.4),
  },
  latestBar: { backgroundColor: masteryColors.known },
});
