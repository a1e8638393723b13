import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditMixesButton } from '@/components/ambience/EditMixesButton';
import { MixChips } from '@/components/ambience/MixChips';
import { MixerBar } from '@/components/ambience/MixerBar';
import { SleepTimerButton } from '@/components/ambience/SleepTimerButton';
import { SoundGrid } from '@/components/ambience/SoundGrid';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { listSoundMixes } from '@/db/sound-mixes';
import { useQuery } from '@/hooks/use-query';

export default function AmbienceScreen(): ReactNode {
  const { t } = useTranslation();
  const savedMixes = useQuery(listSoundMixes);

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
        <MixChips savedMixes={savedMixes} />
        <SoundGrid />
      </ScrollContent>
    </Screen>
  );
}
