import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { sizes, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useFocusStore, usePacerStore } from '@/hooks/timers/use-timer-stores';
import { describePhaseEnd } from '@/i18n/timer-text';
import { MINUTE_MS } from '@/lib/time/units';
import { getOvertimeMs, type StepTimer } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

import { PacerCountdown } from './PacerCountdown';
import { StepCountdown } from './StepCountdown';

/** How long the end of a timer stays on other screens. */
const ENDED_TIMEOUT_MS = 15 * MINUTE_MS;
/** Home lists the timers in full. */
export const HOME_ROUTE_NAME = 'index';

type Props = { routeName: string };

/** One chip per running timer, on every screen but Home and the timer's own. */
export function TimerCountdowns({ routeName }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { coffeeTimerStore, teaTimerStore } = useRuntime();
  const pacerSession = usePacerStore(({ session, status }) =>
    status === 'playing' ? session : null,
  );
  const focusSession = useFocusStore((state) => state.session);
  const coffeeTimer = useStore(coffeeTimerStore, (state) => state.timer);
  const teaTimer = useStore(teaTimerStore, (state) => state.timer);

  function isVisible(timer: StepTimer, ownRouteName: string): boolean {
    return (
      routeName !== ownRouteName &&
      isStopwatchRunning(timer.stopwatch) &&
      getOvertimeMs(timer, now) < ENDED_TIMEOUT_MS
    );
  }

  const chips = [
    focusSession && isVisible(focusSession, 'focus') && (
      <StepCountdown
        key="focus"
        timer={focusSession}
        moduleId="focus"
        name={t(`focus.phases.${focusSession.kind}`)}
        endedLabel={describePhaseEnd(focusSession.plan, focusSession)}
        href="/focus"
      />
    ),
    pacerSession && routeName !== 'pacer' && <PacerCountdown key="pacer" session={pacerSession} />,
    coffeeTimer && isVisible(coffeeTimer, 'brew/timer') && (
      <StepCountdown
        key="coffee"
        timer={coffeeTimer}
        moduleId="brew"
        name={t('timers.countdown.coffee')}
        endedLabel={t('timers.countdown.coffeeEnded')}
        href="/brew/timer"
      />
    ),
    teaTimer && isVisible(teaTimer, 'brew/tea/timer') && (
      <StepCountdown
        key="tea"
        timer={teaTimer}
        moduleId="brew"
        name={t('timers.countdown.tea')}
        endedLabel={t('timers.countdown.teaEnded')}
        href="/brew/tea/timer"
      />
    ),
  ].filter(Boolean);

  if (chips.length === 0) return null;
  // Home reserves the row's height, so that the tab bar is in the same position on every tab.
  if (routeName === HOME_ROUTE_NAME) return <View style={styles.row} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the padding above and below, so that the row costs little height.
  row: {
    height: sizes.touchTarget,
    flexGrow: 0,
    flexShrink: 0,
    marginVertical: -spacing.xs,
    zIndex: 1,
  },
  chips: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
});
