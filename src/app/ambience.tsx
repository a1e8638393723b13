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
import { useQuery } from '@/hooks/runtime/use-query';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';
import { getMixerStatus } from '@/lib/ambience/channels';
import { listNamedMixes } from '@/stores/ambience/list-named-mixes';

export default function AmbienceScreen(): ReactNode {
  const { t } = useTranslation();
  const mixes = useQuery(listNamedMixes);
  const hasAudioFailed = useMixerStore((state) => getMixerStatus(state.channels) === 'failed');

  return (
    <Screen
      header={
        <Header title={t('common.modules.ambience')}>
          <EditMixesButton mixes={mixes} />
          <SleepTimerButton />
        </Header>
      }
      footer={<MixerBar mixes={mixes} />}
    >
      <ScrollContent>
        {hasAudioFailed && <AudioFailureNotice />}
        <MixChips mixes={mixes} />
        <SoundGrid />
      </ScrollContent>
    </Screen>
  );
}
