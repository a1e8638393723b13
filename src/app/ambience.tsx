import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditMixesButton } from '@/components/ambience/EditMixesButton';
import { MixChips } from '@/components/ambience/MixChips';
import { MixerBar } from '@/components/ambience/MixerBar';
import { SleepTimerButton } from '@/components/ambience/SleepTimerButton';
import { SoundGrid } from '@/components/ambience/SoundGrid';
import { AudioFailureNotice } from '@/components/timers/AudioFailureNotice';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { listSoundMixes } from '@/db/ambience/sound-mixes';
import { useQuery } from '@/hooks/runtime/use-query';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';

export default function AmbienceScreen(): ReactNode {
  const { t } = useTranslation();
  const savedMixes = useQuery(listSoundMixes);
  const hasAudioFailed = useMixerStore((state) => state.status === 'failed');

  return (
    <Screen
      header={
        <Header title={t('common.modules.ambience')}>
          {savedMixes.length > 0 && <EditMixesButton savedMixes={savedMixes} />}
          <SleepTimerButton />
        </Header>
      }
      footer={<MixerBar />}
    >
      <ScrollContent>
        {hasAudioFailed && <AudioFailureNotice />}
        <MixChips savedMixes={savedMixes} />
        <SoundGrid />
      </ScrollContent>
    </Screen>
  );
}
