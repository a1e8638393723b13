import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { icons } from '@/constants/icons';
import { deleteSoundMix, renameSoundMix } from '@/db/ambience/sound-mixes';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { describeSounds } from '@/i18n/describe-sounds';
import { listMixSounds } from '@/lib/ambience/mix';
import type { NamedMix } from '@/lib/ambience/named-mixes';

import { MixNameDialog } from './MixNameDialog';

type Overlay = { kind: 'list' } | { kind: 'rename' | 'delete'; mix: NamedMix };

type Props = { mixes: NamedMix[] };

/** Opens the list of the user's own mixes, where each can be renamed or deleted. */
export function EditMixesButton({ mixes }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const savedMixes = mixes.filter(({ isPreset }) => !isPreset);

  function deleteMix(mixId: string): void {
    commit((transaction) => deleteSoundMix(transaction, mixId));
    closeOverlay();
  }

  if (savedMixes.length === 0) return null;
  return (
    <>
      <IconButton
        symbol={icons.edit}
        label={t('ambience.mixes.edit')}
        onPress={() => setOverlay({ kind: 'list' })}
      />
      {overlay?.kind === 'list' && (
        <Sheet title={t('ambience.mixes.title')} onClose={closeOverlay}>
          <ListSection>
            {savedMixes.map((mix) => (
              <ListRow
                key={mix.id}
                title={mix.name}
                subtitle={describeSounds(listMixSounds(mix.volumes))}
                maxLineCount={2}
                trailing={
                  <>
                    <IconButton
                      symbol={icons.edit}
                      label={t('ambience.mixes.rename', { name: mix.name })}
                      onPress={() => setOverlay({ kind: 'rename', mix })}
                    />
                    <IconButton
                      symbol={icons.trash}
                      label={t('ambience.mixes.delete', { name: mix.name })}
                      onPress={() => setOverlay({ kind: 'delete', mix })}
                    />
                  </>
                }
              />
            ))}
          </ListSection>
        </Sheet>
      )}
      {overlay?.kind === 'rename' && (
        <MixNameDialog
          title={t('ambience.mixes.renameTitle')}
          initialName={overlay.mix.name}
          otherMixes={mixes.filter(({ id }) => id !== overlay.mix.id)}
          onSubmit={(name) =>
            commit((transaction) => renameSoundMix(transaction, overlay.mix.id, name)).isCommitted
          }
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'delete' && (
        <ConfirmationDialog
          title={t('ambience.mixes.deleteTitle', { name: overlay.mix.name })}
          message={t('ambience.mixes.deleteMessage')}
          confirmLabel={t('ambience.mixes.deleteConfirm')}
          isDestructive
          onConfirm={() => deleteMix(overlay.mix.id)}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
