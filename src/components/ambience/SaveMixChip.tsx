import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { NameDialog } from '@/components/ui/overlays/NameDialog';
import { icons } from '@/constants/icons';
import { createSoundMix } from '@/db/ambience/sound-mixes';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { describeSounds } from '@/i18n/describe-sounds';
import { listMixSounds, MAX_MIX_COUNT } from '@/lib/ambience/mix';
import type { SoundVolumes } from '@/lib/ambience/volumes';
import { MAX_MIX_NAME_LENGTH } from '@/lib/limits';

type Props = { mix: SoundVolumes; savedMixCount: number };

export function SaveMixChip({ mix, savedMixCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  // The dialog keeps its own copy, because a timer that ends meanwhile changes `mix`.
  const [pendingMix, setPendingMix] = useState<SoundVolumes | null>(null);

  function openDialog(): void {
    if (listMixSounds(mix).length === 0) {
      showToast({ message: t('ambience.soundRequired') });
    } else if (savedMixCount >= MAX_MIX_COUNT) {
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
        <NameDialog
          title={t('ambience.mixes.save')}
          fieldLabel={t('ambience.mixes.name')}
          submitLabel={t('common.save')}
          maxLength={MAX_MIX_NAME_LENGTH}
          initialName={describeSounds(listMixSounds(pendingMix))}
          onSubmit={(name) => saveMix(name, pendingMix)}
          onClose={() => setPendingMix(null)}
        />
      )}
    </>
  );
}
