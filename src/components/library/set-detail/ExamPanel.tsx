import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getExamTaskHref } from '@/components/study/study-links';
import { Button } from '@/components/ui/buttons/Button';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ListRow } from '@/components/ui/lists/ListRow';
import { icons, type IconSymbol } from '@/constants/icons';
import { colors, masteryColors, spacing } from '@/constants/theme';
import type { SetDetails } from '@/db/set-detail/set-details';
import { useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { formatDailyWork, formatExamCountdown } from '@/i18n/exam-labels';
import { MAX_CHUNK_SIZE } from '@/lib/study/chunks';
import { getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';
import { getKnownPercent } from '@/lib/study/mastery';
import { parseDayKey } from '@/lib/time/day-key';

type RowProps = {
  title: string;
  subtitle: string;
  symbol?: IconSymbol;
  color?: string;
  onPress: () => void;
  children?: ReactNode;
};

function ExamRow({
  symbol = icons.calendar,
  color = colors.textSecondary,
  children,
  ...rowProps
}: RowProps): ReactNode {
  return (
    <BlurSurface>
      <ListRow leading={<IconBadge symbol={symbol} color={color} />} {...rowProps} />
      {children}
    </BlurSurface>
  );
}

type Props = { set: SetDetails; plan?: ExamPlan; onEditDate: () => void };

/** Shows today's work or a past exam. A large set suggests a date until it is first studied. */
export function ExamPanel({ set, plan, onEditDate }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const todayKey = useTodayKey();

  if (plan) {
    const task = getNextExamTask(plan);
    const knownLabel = t('library.progress.known', { percent: getKnownPercent(set.counts) });
    return (
      <ExamRow
        title={formatExamCountdown(plan.daysUntilExam)}
        subtitle={`${knownLabel} · ${formatDailyWork(plan)}`}
        symbol={task ? icons.calendar : icons.checkCircle}
        color={task ? masteryColors.learning : masteryColors.known}
        onPress={onEditDate}
      >
        {task && (
          <Button
            label={t(`setDetail.exam.start.${task}`)}
            onPress={() => router.navigate(getExamTaskHref(plan))}
            style={styles.button}
          />
        )}
      </ExamRow>
    );
  }
  if (set.examDate !== null && set.examDate < todayKey) {
    const date = formatDate(parseDayKey(set.examDate), 'monthDay');
    return (
      <ExamRow
        title={t('setDetail.exam.passedTitle', { date })}
        subtitle={t('setDetail.exam.passedMessage')}
        onPress={onEditDate}
      />
    );
  }
  if (set.lastStudiedAt !== null || set.counts.new <= MAX_CHUNK_SIZE) return null;
  return (
    <ExamRow
      title={t('setDetail.exam.promptTitle')}
      subtitle={t('setDetail.exam.promptMessage')}
      onPress={onEditDate}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
