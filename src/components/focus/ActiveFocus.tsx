import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SilentAmbienceNotice } from '@/components/timers/SilentAmbienceNotice';
import { TimerSoundSection } from '@/components/timers/TimerSoundSection';
import { Chip } from '@/components/ui/buttons/Chip';
import { NotificationsDeniedNotice } from '@/components/ui/feedback/NotificationsDeniedNotice';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { spacing } from '@/constants/theme';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';
import { getRoundId } from '@/lib/focus/focus-plan';
import {
  FOCUS_EXTENSION_MIN,
  hasRoundsLeft,
  isFocusExtendable,
  type FocusSession,
} from '@/lib/focus/focus-session';
import { isCountingDown } from '@/lib/timer/step-timer';

import { BranchPanel } from './birds/BranchPanel';
import { FocusControls } from './FocusControls';
import { FocusHeader } from './FocusHeader';
import { FocusReadout } from './FocusReadout';
import { RoundProgress } from './RoundProgress';

type Props = { session: FocusSession };

export function ActiveFocus({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const extendFocus = useFocusStore((state) => state.extendFocus);
  const endFocus = useFocusStore((state) => state.endFocus);
  const isBreak = session.kind !== 'round';

  return (
    <Screen
      header={<FocusHeader label={session.plan.label} />}
      footer={<FocusControls session={session} />}
      isSceneCalm
    >
      <ScrollContent>
        {isCountingDown(session) && <SilentAmbienceNotice timerKind="focus" />}
        <FocusReadout session={session}>
          <RoundProgress session={session} />
          <View style={styles.chips}>
            {isFocusExtendable(session) && (
              <Chip
                label={t('focus.extend', { minutes: FOCUS_EXTENSION_MIN })}
                onPress={extendFocus}
              />
            )}
            {isBreak && hasRoundsLeft(session) && (
              <Chip label={t('focus.endSession')} onPress={endFocus} />
            )}
          </View>
        </FocusReadout>
        <NotificationsDeniedNotice message={t('focus.permissionDenied')} />
        {isBreak ? (
          <BranchPanel newBirdId={getRoundId(session.plan, session.roundNumber)} />
        ) : (
          <TimerSoundSection timerKind="focus" />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
