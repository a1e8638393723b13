import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioFailureNotice } from '@/components/timers/AudioFailureNotice';
import { PauseButton } from '@/components/timers/PauseButton';
import { SilentAmbienceNotice } from '@/components/timers/SilentAmbienceNotice';
import { TimerSoundSection } from '@/components/timers/TimerSoundSection';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons } from '@/constants/icons';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';
import type { PacerSession } from '@/lib/pacer/pacer-session';

import { PacerAdjustments } from './PacerAdjustments';
import { PacerHeader } from './PacerHeader';
import { PacerReadout } from './PacerReadout';

type Props = { session: PacerSession };

export function ActivePacer({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const status = usePacerStore((state) => state.status);
  const pausePacer = usePacerStore((state) => state.pausePacer);
  const resumePacer = usePacerStore((state) => state.resumePacer);
  const stopPacer = usePacerStore((state) => state.stopPacer);

  return (
    <Screen
      header={<PacerHeader bookId={session.bookId} />}
      footer={
        <ButtonRow>
          <Button
            label={t('pacer.stop')}
            symbol={icons.stop}
            variant="secondary"
            onPress={stopPacer}
          />
          <PauseButton
            isPaused={status !== 'playing'}
            onPause={pausePacer}
            onResume={resumePacer}
          />
        </ButtonRow>
      }
      isSceneCalm
    >
      <ScrollContent>
        {status === 'playing' && <SilentAmbienceNotice timerKind="pacer" />}
        {status === 'failed' && <AudioFailureNotice />}
        {(status === 'interrupted' || status === 'restored') && (
          <Notice message={t(`pacer.notices.${status}`)} />
        )}
        <PacerReadout session={session}>
          <PacerAdjustments session={session} />
        </PacerReadout>
        <TimerSoundSection timerKind="pacer" />
      </ScrollContent>
    </Screen>
  );
}
