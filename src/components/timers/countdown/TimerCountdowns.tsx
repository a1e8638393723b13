import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/runtime/use-query';
import { useDeferredTimers } from '@/hooks/timers/use-deferred-timers';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';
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

/** One chip per running timer, on every screen that does not show that timer itself. */
export function TimerCountdowns({ routeName }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { pacerSession, focusSession, coffeeTimer, teaTimer } = useDeferredTimers();
  const isPacerPlaying = usePacerStore((state) => state.status === 'playing');

  function isVisible(timer: StepTimer, ownRouteNames: string[]): boolean {
    return (
      !ownRouteNames.includes(routeName) &&
      isStopwatchRunning(timer.stopwatch) &&
      getOvertimeMs(timer, now) < ENDED_TIMEOUT_MS
    );
  }

  const chips = [
    focusSession && isVisible(focusSession, ['focus']) && (
      <StepCountdown
        key="focus"
        timer={focusSession}
        moduleId="focus"
        name={t(`focus.phases.${focusSession.kind}`)}
        endedLabel={describePhaseEnd(focusSession.plan, focusSession)}
        href="/focus"
      />
    ),
    pacerSession && isPacerPlaying && routeName !== 'pacer' && (
      <PacerCountdown key="pacer" session={pacerSession} />
    ),
    coffeeTimer && isVisible(coffeeTimer, ['brew/index', 'brew/timer']) && (
      <StepCountdown
        key="coffee"
        timer={coffeeTimer}
        moduleId="brew"
        name={t('timers.countdown.coffee')}
        endedLabel={t('timers.countdown.coffeeEnded')}
        href="/brew/timer"
      />
    ),
    teaTimer && isVisible(teaTimer, ['brew/index', 'brew/tea/timer']) && (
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
