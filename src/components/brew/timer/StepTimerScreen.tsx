import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { NotificationsDeniedNotice } from '@/components/ui/feedback/NotificationsDeniedNotice';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { sizes, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import type { LeaveGuard } from '@/hooks/navigation/use-leave-guard';

import { CueToggle } from './CueToggle';
import { TimerChoiceDialog } from './TimerChoiceDialog';

/** A `StepRow` and its divider. */
const STEP_ROW_HEIGHT = sizes.touchTarget + 1;

type Props = {
  title: string;
  subtitle: ReactNode;
  ring: ReactNode;
  instruction: string;
  controls: ReactNode;
  guard: LeaveGuard;
  /** Returns whether the timer was removed. */
  onDiscard: () => boolean;
  stepCount: number;
  /** The list of steps. */
  children: ReactNode;
};

/** The layout and the leave prompt that the coffee and tea timers share. */
export function StepTimerScreen({
  title,
  subtitle,
  ring,
  instruction,
  controls,
  guard,
  onDiscard,
  stepCount,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();

  function discardTimer(): void {
    if (onDiscard()) guard.confirmLeave();
  }

  return (
    <Screen
      isSceneCalm
      header={
        <SessionHeader title={title} subtitle={subtitle} onClose={goBack}>
          <CueToggle />
        </SessionHeader>
      }
      footer={controls}
    >
      <ScrollContent>
        {ring}
        <View style={styles.instruction}>
          <Text isCentered>{instruction}</Text>
        </View>
        <NotificationsDeniedNotice message={t('brew.timer.notificationsOff')} />
        {/* The reserved height keeps the centered ring still when the list mounts. */}
        <View style={{ minHeight: stepCount * STEP_ROW_HEIGHT }}>
          <DeferredContent>{children}</DeferredContent>
        </View>
      </ScrollContent>
      {guard.isPrompting && (
        <TimerChoiceDialog
          title={t('brew.timer.leave.title')}
          message={t('brew.timer.leave.message')}
          keepAction={{ label: t('brew.timer.leave.keep'), onPress: guard.confirmLeave }}
          discardAction={{ label: t('brew.timer.leave.discard'), onPress: discardTimer }}
          cancelAction={{ label: t('brew.timer.leave.stay'), onPress: guard.cancelLeave }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that the list does not move between steps.
  instruction: {
    minHeight: 2 * textVariants.body.lineHeight,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
