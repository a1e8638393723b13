import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { MonthCalendar } from '@/components/ui/inputs/MonthCalendar';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { spacing } from '@/constants/theme';
import { updateSet } from '@/db/library/sets';
import type { CardSet } from '@/db/schema/library';
import { useTodayKey } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { formatExamCountdown } from '@/i18n/exam-labels';
import { getDaysUntilExam } from '@/lib/study/exam-plan';
import { getMonthKey } from '@/lib/time/month-grid';

type Props = { set: CardSet; onClose: () => void };

export function ExamDateSheet({ set, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const todayKey = useTodayKey();
  const selectedDayKey = set.examDate ?? '';
  const [monthKey, setMonthKey] = useState(
    getMonthKey(selectedDayKey > todayKey ? selectedDayKey : todayKey),
  );

  function saveExamDate(examDate: string | null): void {
    const examPlanStartDate = examDate === set.examDate ? set.examPlanStartDate : todayKey;
    const changes = { examDate, examPlanStartDate };
    if (commit((transaction) => updateSet(transaction, set.id, changes)).isCommitted) onClose();
  }

  function describeDay(dayKey: string): string {
    return dayKey < todayKey
      ? t('setDetail.exam.dayPassed')
      : formatExamCountdown(getDaysUntilExam(dayKey, todayKey));
  }

  return (
    <Sheet title={t('setDetail.exam.title')} onClose={onClose}>
      <Text variant="secondary" style={styles.hint}>
        {t('setDetail.exam.hint')}
      </Text>
      <MonthCalendar
        monthKey={monthKey}
        minDayKey={todayKey}
        onChangeMonth={setMonthKey}
        todayKey={todayKey}
        selectedDayKey={selectedDayKey}
        onSelectDay={saveExamDate}
        renderMarker={() => null}
        describeDay={describeDay}
      />
      {set.examDate !== null && (
        <Button
          label={t('setDetail.exam.clear')}
          variant="secondary"
          onPress={() => saveExamDate(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { marginHorizontal: spacing.xs } });
