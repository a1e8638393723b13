import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBanner } from '@/components/study/ActionBanner';
import { ContinueBanner } from '@/components/study/ContinueBanner';
import { getExamTaskHref } from '@/components/study/study-links';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { Continuation } from '@/db/study/continuation';
import { findUrgentExamPlan } from '@/db/study/exam-plans';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { formatDailyWork, formatExamCountdown } from '@/i18n/exam-labels';
import { getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';

function opensExamPlan(continuation: Continuation | undefined, plan: ExamPlan): boolean {
  if (continuation?.scopeId !== plan.setId) return false;
  if (continuation.mode === 'selection') return continuation.selectionKind === 'examPlan';
  return continuation.mode === 'examPlan';
}

type Props = { continuation?: Continuation };

/** Continue, and the set whose exam plan has work left today. */
export function LibraryBanners({ continuation }: Props): ReactNode {
  const { t } = useTranslation();
  const plan = useQuery(findUrgentExamPlan, useTodayKey());
  const hasExamWork =
    plan !== undefined && getNextExamTask(plan) !== null && !opensExamPlan(continuation, plan);
  if (!continuation && !hasExamWork) return null;

  return (
    <View style={styles.banners}>
      {continuation && <ContinueBanner continuation={continuation} isPrimary />}
      {hasExamWork && (
        <ActionBanner
          symbol={icons.calendar}
          title={t('library.progress.examTitle', { name: plan.setName })}
          caption={`${formatExamCountdown(plan.daysUntilExam)} · ${formatDailyWork(plan)}`}
          isPrimary={false}
          onPress={() => router.navigate(getExamTaskHref(plan))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.md, paddingBottom: spacing.sm } });
