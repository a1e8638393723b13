import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { icons } from '@/constants/icons';
import { deleteSoundMix, type SoundMix } from '@/db/ambience/sound-mixes';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { describeSounds } from '@/i18n/describe-sounds';
import { listMixSounds } from '@/lib/ambience/mix';

type Props = { savedMixes: SoundMix[] };

/** Opens the list of saved mixes, where each can be deleted. */
export function EditMixesButton({ savedMixes }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [mixToDelete, setMixToDelete] = useState<SoundMix | null>(null);

  function requestDeletion(mix: SoundMix): void {
    setIsSheetOpen(false);
    setMixToDelete(mix);
  }

  function deleteMix(mixId: string): void {
    commit((transaction) => deleteSoundMix(transaction, mixId));
    setMixToDelete(null);
  }

  return (
    <>
      <IconButton
        symbol={icons.edit}
        label={t('ambience.mixes.edit')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('ambience.mixes.title')} onClose={() => setIsSheetOpen(false)}>
          <ListSection>
            {savedMixes.map((mix) => (
              <ListRow
                key={mix.id}
                title={mix.name}
                subtitle={describeSounds(listMixSounds(mix.volumes))}
                maxLineCount={2}
                trailing={
                  <IconButton
                    symbol={icons.trash}
                    label={t('ambience.mixes.delete', { name: mix.name })}
                    onPress={() => requestDeletion(mix)}
                  />
                }
              />
            ))}
          </ListSection>
        </Sheet>
      )}
      {mixToDelete && (
        <ConfirmationDialog
          title={t('ambience.mixes.deleteTitle', { name: mixToDelete.name })}
          message={t('ambience.mixes.deleteMessage')}
          confirmLabel={t('ambience.mixes.deleteConfirm')}
          isDestructive
          onConfirm={() => deleteMix(mixToDelete.id)}
          onCancel={() => setMixToDelete(null)}
        />
      )}
    </>
  );
}
