import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { hasRoundsLeft, type FocusSession } from '@/lib/focus/focus-session';

type Action = { label: string; onPress: () => void };

type Props = { session: FocusSession };

/** What can follow the round or break that has just ended. */
export function CompletionControls({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { endFocus, startBreak, startNextRound } = useRuntime().focusStore.getState();

  function getActions(): { secondary: Action; primary: Action } {
    const { nextPhase } = session;
    const leave = { label: t('common.done'), onPress: goBack };
    if (!nextPhase)
      return {
        secondary: { label: t('focus.completion.repeat'), onPress: endFocus },
        primary: leave,
      };
    if (nextPhase.kind === 'round') {
      return {
        secondary: { label: t('focus.endSession'), onPress: endFocus },
        primary: {
          label: t('focus.completion.startRound', { number: nextPhase.roundNumber }),
          onPress: startNextRound,
        },
      };
    }
    return {
      secondary: hasRoundsLeft(session)
        ? { label: t('focus.skipBreak'), onPress: startNextRound }
        : leave,
      primary: {
        label: t('focus.completion.rest', { minutes: nextPhase.plannedMin }),
        onPress: startBreak,
      },
    };
  }

  const { secondary, primary } = getActions();
  return (
    <ButtonRow>
      <Button variant="secondary" {...secondary} />
      <Button {...primary} />
    </ButtonRow>
  );
}
