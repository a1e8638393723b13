import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { ProgressRing } from '@/components/ui/feedback/ProgressRing';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { masteryColors, spacing } from '@/constants/theme';
import { listRecentScores } from '@/db/practice-exam/exam-scores';
import { useQuery } from '@/hooks/runtime/use-query';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useViewport } from '@/hooks/ui/use-viewport';
import { calculateScore, classifyScore, getScorePercent } from '@/lib/practice-exam/exam-items';
import { formatElapsed } from '@/lib/time/format-duration';
import type { ExamState } from '@/stores/practice-exam/exam-state';

type Props = { scopeId: string; exam: ExamState };

export function ScorePanel({ scopeId, exam }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useViewport();
  const { examId, items, startedAt, endsAt, durationMs } = exam;
  const score = calculateScore(items);
  const percent = getScorePercent(score);
  const previousScore = useQuery(listRecentScores, scopeId, 2).findLast(({ id }) => id !== examId);
  const percentChange = previousScore ? percent - getScorePercent(previousScore) : 0;
  const scoreText = t('practiceExam.results.score', { ...score, time: formatElapsed(durationMs) });
  useAnnouncement(scoreText);

  return (
    <BlurSurface isPadded style={[styles.panel, !isLargeText && styles.row]}>
      <ProgressRing
        isInline
        diameter={isCompact ? 84 : 112}
        color={masteryColors.known}
        progress={percent / 100}
      >
        <Text variant={isCompact ? 'bodyStrong' : 'heading'} maxFontSizeMultiplier={1.1}>
          {t('common.percent', { percent })}
        </Text>
      </ProgressRing>
      <View style={styles.labels}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} isCentered={isLargeText}>
          {t(`practiceExam.results.titles.${classifyScore(score)}`)}
        </Text>
        <Text variant="secondary" isCentered={isLargeText}>
          {scoreText}
        </Text>
        <View style={[styles.badges, isLargeText && styles.centered]}>
          {percentChange > 0 && (
            <Badge
              label={t('practiceExam.results.higher', { count: percentChange })}
              symbol={icons.arrowUp}
              color={masteryColors.known}
            />
          )}
          {startedAt + durationMs >= endsAt && (
            <Badge
              label={t('practiceExam.results.timeUp')}
              symbol={icons.clock}
              color={masteryColors.learning}
            />
          )}
        </View>
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  centered: { justifyContent: 'center' },
});
