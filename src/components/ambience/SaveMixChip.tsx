import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { createSoundMix } from '@/db/ambience/sound-mixes';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { describeSounds } from '@/i18n/describe-sounds';
import { listMixSounds } from '@/lib/ambience/mix';
import { getDistinctName, MAX_MIX_COUNT, type NamedMix } from '@/lib/ambience/named-mixes';
import type { SoundVolumes } from '@/lib/ambience/volumes';

import { MixNameDialog } from './MixNameDialog';

type Props = { mix: SoundVolumes; existingMixes: NamedMix[] };

export function SaveMixChip({ mix, existingMixes }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  // The dialog keeps its own copy, because a timer that ends meanwhile changes `mix`.
  const [pendingMix, setPendingMix] = useState<SoundVolumes | null>(null);

  function openDialog(): void {
    if (listMixSounds(mix).length === 0) {
      showToast({ message: t('ambience.soundRequired') });
    } else if (existingMixes.filter(({ isPreset }) => !isPreset).length >= MAX_MIX_COUNT) {
      showToast({ message: t('ambience.mixes.limit', { limit: MAX_MIX_COUNT }) });
    } else {
      setPendingMix(mix);
    }
  }

  function saveMix(name: string, volumes: SoundVolumes): boolean {
    const { isCommitted } = commit((transaction) => createSoundMix(transaction, name, volumes));
    if (isCommitted) showToast({ message: t('ambience.mixes.saved'), tone: 'success' });
    return isCommitted;
  }

  return (
    <>
      <Chip label={t('ambience.mixes.save')} symbol={icons.add} onPress={openDialog} />
      {pendingMix && (
        <MixNameDialog
          title={t('ambience.mixes.save')}
          initialName={getDistinctName(describeSounds(listMixSounds(pendingMix)), existingMixes)}
          otherMixes={existingMixes}
          onSubmit={(name) => saveMix(name, pendingMix)}
          onClose={() => setPendingMix(null)}
        />
      )}
    </>
  );
}
