import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PauseButton } from '@/components/timers/PauseButton';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { hasRoundsLeft, type FocusSession } from '@/lib/focus/focus-session';
import { isInOvertime } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

type Props = { session: FocusSession };

export function FocusControls({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const { endFocus, pauseFocus, resumeFocus, saveRounds, startNextRound } =
    useRuntime().focusStore.getState();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const breakAction = hasRoundsLeft(session)
    ? { label: t('focus.skipBreak'), onPress: startNextRound }
    : { label: t('focus.endBreak'), onPress: endFocus };

  // A session stays on this screen at 0:00 only when saving it has failed.
  if (isInOvertime(session)) return <Button label={t('focus.saveSession')} onPress={saveRounds} />;
  return (
    <>
      <ButtonRow>
        {session.kind === 'round' ? (
          <Button
            label={t('common.cancel')}
            symbol={icons.close}
            variant="secondary"
            onPress={() => setIsConfirmingCancel(true)}
          />
        ) : (
          <Button variant="secondary" {...breakAction} />
        )}
        <PauseButton
          isPaused={!isStopwatchRunning(session.stopwatch)}
          onPause={pauseFocus}
          onResume={resumeFocus}
        />
      </ButtonRow>
      {isConfirmingCancel && (
        <ConfirmationDialog
          title={t('focus.cancelDialog.title')}
          message={t('focus.cancelDialog.message')}
          confirmLabel={t('focus.endSession')}
          cancelLabel={t('focus.cancelDialog.cancel')}
          onConfirm={endFocus}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}
