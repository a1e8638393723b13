import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { DayCaption } from '@/components/ui/lists/DayCaption';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { useTodayKey } from '@/hooks/runtime/use-query';
import type { HistoryRange } from '@/hooks/timers/use-history-range';
import { getStartDayKey, type SecondsByDay } from '@/lib/timer/seconds-by-day';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

import { HistoryCalendar } from './HistoryCalendar';

type HistorySession = { id: string; startedAt: number; secondsByDay: SecondsByDay | null };

type Props<Session> = {
  timerKind: SessionTimerKind;
  range: HistoryRange;
  /** The sessions in `range`, newest first. */
  sessions: Session[];
  renderRow: (session: Session) => ReactNode;
  /** Shown above the list. */
  summary?: ReactNode;
  /** Overlays. */
  children: ReactNode;
};

/** Sessions grouped by day, with a calendar that moves the start of the list. */
export function HistoryScreen<Session extends HistorySession>({
  timerKind,
  range,
  sessions,
  renderRow,
  summary,
  children,
}: Props<Session>): ReactNode {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dayKeys = sessions.map(getStartDayKey);

  function toggleCalendar(): void {
    setIsCalendarOpen(!isCalendarOpen);
    range.selectDay(todayKey);
  }

  return (
    <Screen
      header={
        <Header title={t('timers.history.title')} fallbackHref={`/${timerKind}`}>
          <IconButton
            symbol={icons.calendar}
            label={t(
              isCalendarOpen ? 'timers.history.hideCalendar' : 'timers.history.showCalendar',
            )}
            variant={isCalendarOpen ? 'primary' : 'secondary'}
            onPress={toggleCalendar}
          />
        </Header>
      }
    >
      <VirtualList
        // Remounting returns the list to its top, where the calendar is.
        key={String(isCalendarOpen)}
        data={sessions}
        onEndReached={() => range.loadMore(sessions.length)}
        ListHeaderComponent={
          isCalendarOpen || summary ? (
            <View style={styles.header}>
              {isCalendarOpen && <HistoryCalendar timerKind={timerKind} range={range} />}
              {summary}
            </View>
          ) : null
        }
        renderItem={({ item, index }) => {
          const dayKey = getStartDayKey(item);
          const isFirstOfDay = dayKeys[index - 1] !== dayKey;
          const isLastOfDay = dayKeys[index + 1] !== dayKey;
          return (
            <View style={isLastOfDay && styles.lastOfDay}>
              {isFirstOfDay && <DayCaption dayKey={dayKey} />}
              <RowSurface isFirst={isFirstOfDay} isLast={isLastOfDay}>
                {renderRow(item)}
              </RowSurface>
            </View>
          );
        }}
        ListEmptyComponent={
          isCalendarOpen ? (
            <Text variant="secondary" isCentered>
              {t('timers.history.noneUntilDay')}
            </Text>
          ) : (
            <EmptyState
              title={t('timers.history.emptyTitle')}
              message={t(`timers.history.emptyMessages.${timerKind}`)}
              illustration={
                <Icon symbol={icons.history} size={52} color={moduleColors[timerKind]} />
              }
            />
          )
        }
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  lastOfDay: { paddingBottom: spacing.md },
});
