import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ListRow } from '@/components/ui/lists/ListRow';
import { icons, type IconSymbol } from '@/constants/icons';
import { colors, moduleColors } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import { listExamPlans } from '@/db/study/exam-plans';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { formatDailyTarget, formatExamCountdown } from '@/i18n/exam-labels';
import { MAX_CHUNK_SIZE } from '@/lib/study/chunks';
import { parseDayKey } from '@/lib/time/day-key';

type RowProps = {
  title: string;
  subtitle: string;
  symbol?: IconSymbol;
  color?: string;
  onPress: () => void;
};

function ExamRow({
  symbol = icons.calendar,
  color = colors.textSecondary,
  ...rowProps
}: RowProps): ReactNode {
  return (
    <BlurSurface>
      <ListRow leading={<IconBadge symbol={symbol} color={color} />} {...rowProps} />
    </BlurSurface>
  );
}

type Props = { set: SetSummary; onPress: () => void };

/** Shows today's target or a past exam. A large set suggests a date until it is first studied. */
export function ExamPanel({ set, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [plan] = useQuery(listExamPlans, useTodayKey(), set.id);

  if (plan) {
    const isTargetMet = plan.remainingChunkCount === 0;
    const details = [formatExamCountdown(plan.daysUntilExam)];
    if (plan.unstudiedCount > 0) {
      details.push(t('setDetail.exam.unstudiedCount', { count: plan.unstudiedCount }));
    }
    return (
      <ExamRow
        title={formatDailyTarget(plan)}
        subtitle={details.join(' · ')}
        symbol={isTargetMet ? icons.checkCircle : icons.calendar}
        color={isTargetMet ? moduleColors.study : colors.warning}
        onPress={onPress}
      />
    );
  }
  if (set.examDate !== null) {
    const date = formatDate(parseDayKey(set.examDate), 'monthDay');
    return (
      <ExamRow
        title={t('setDetail.exam.passedTitle', { date })}
        subtitle={t('setDetail.exam.passedMessage')}
        onPress={onPress}
      />
    );
  }
  if (set.lastStudiedAt !== null || set.cardCount <= MAX_CHUNK_SIZE) return null;
  return (
    <ExamRow
      title={t('setDetail.exam.promptTitle')}
      subtitle={t('setDetail.exam.promptMessage')}
      onPress={onPress}
    />
  );
}
