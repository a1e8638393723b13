import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlurSurface } from '@/components/ui/BlurSurface';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { icons } from '@/constants/icons';
import { colors, moduleColors } from '@/constants/theme';
import { listExamPlans } from '@/db/exam-plans';
import { useLocale } from '@/hooks/use-locale';
import { useQuery, useTodayKey } from '@/hooks/use-query';
import { formatDailyTarget, formatExamCountdown } from '@/i18n/exam-labels';
import { parseDayKey } from '@/lib/time/day-key';

type Props = { setId: string; examDate: string; onPress: () => void };

export function ExamPlanPanel({ setId, examDate, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [plan] = useQuery(listExamPlans, useTodayKey(), setId);

  if (!plan) {
    return (
      <BlurSurface>
        <ListRow
          title={t('setDetail.exam.passedTitle', {
            date: formatDate(parseDayKey(examDate), 'monthDay'),
          })}
          subtitle={t('setDetail.exam.passedMessage')}
          leading={<IconBadge symbol={icons.calendar} color={colors.textSecondary} />}
          onPress={onPress}
        />
      </BlurSurface>
    );
  }

  const details = [formatExamCountdown(plan.daysUntilExam)];
  if (plan.unstudiedCount > 0)
    details.push(t('setDetail.exam.unstudiedCount', { count: plan.unstudiedCount }));
  const badge =
    plan.remainingChunkCount === 0
      ? { symbol: icons.checkCircle, color: moduleColors.study }
      : { symbol: icons.calendar, color: colors.warning };
  return (
    <BlurSurface>
      <ListRow
        title={formatDailyTarget(plan)}
        subtitle={details.join(' · ')}
        leading={<IconBadge {...badge} />}
        onPress={onPress}
      />
    </BlurSurface>
  );
}
