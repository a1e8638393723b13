import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPicker } from '@/components/library/FolderPicker';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Chip } from '@/components/ui/buttons/Chip';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { NameDialog } from '@/components/ui/overlays/NameDialog';
import { icons } from '@/constants/icons';
import { listSetChoices } from '@/db/library/set-choices';
import { useDestination } from '@/hooks/import/use-destination';
import { useUpdateDraft } from '@/hooks/import/use-import-stores';
import { useQuery } from '@/hooks/runtime/use-query';
import { selectSet, type DestinationFolder } from '@/lib/import/draft/destination';
import { MAX_SET_NAME_LENGTH } from '@/lib/limits';

const NEW_SET_CHOICE_ID = 'new';

/** Shows the set that receives the cards, and lets the user choose, name or file it. */
export function DestinationChip(): ReactNode {
  const { t } = useTranslation();
  const destination = useDestination();
  const updateDraft = useUpdateDraft();
  const setChoices = useQuery(listSetChoices);
  const [overlay, setOverlay] = useState<'set' | 'folder' | 'name' | null>(null);
  const isNewSet = destination.kind === 'newSet';
  const newSetChoice = isNewSet
    ? {
        id: NEW_SET_CHOICE_ID,
        title: destination.setName,
        subtitle: t('importNotes.destination.newSetIn', { name: destination.folder.name }),
      }
    : { id: NEW_SET_CHOICE_ID, title: t('library.set.new') };

  function closeOverlay(): void {
    setOverlay(null);
  }

  function selectChoice(choiceId: string): void {
    const setId = choiceId === NEW_SET_CHOICE_ID ? null : choiceId;
    updateDraft((draft) => selectSet(draft, setId));
    // A switch to a new set stays open, to offer its name and folder.
    if (setId !== null || isNewSet) closeOverlay();
  }

  function selectFolder({ id, name }: DestinationFolder): boolean {
    updateDraft((draft) => ({ ...draft, newSetFolder: { id, name } }));
    return true;
  }

  function renameSet(newSetName: string): boolean {
    updateDraft((draft) => ({ ...draft, newSetName }));
    return true;
  }

  return (
    <>
      <Chip
        label={destination.setName}
        aria-label={t('importNotes.destination.button', { name: destination.setName })}
        symbol={icons.folder}
        onPress={() => setOverlay('set')}
      />
      {overlay === 'set' && (
        <ChoiceSheet
          title={t('importNotes.destination.title')}
          choices={[
            newSetChoice,
            ...setChoices.map((set) => ({ id: set.id, title: set.name, subtitle: set.folderName })),
          ]}
          selectedId={isNewSet ? NEW_SET_CHOICE_ID : destination.setId}
          onSelect={selectChoice}
          onClose={closeOverlay}
        >
          {isNewSet && (
            <ButtonRow>
              <Button
                label={t('importNotes.destination.rename')}
                variant="secondary"
                symbol={icons.edit}
                onPress={() => setOverlay('name')}
              />
              <Button
                label={t('importNotes.destination.folder')}
                variant="secondary"
                symbol={icons.folder}
                onPress={() => setOverlay('folder')}
              />
            </ButtonRow>
          )}
        </ChoiceSheet>
      )}
      {overlay === 'folder' && isNewSet && (
        <FolderPicker
          title={t('importNotes.destination.folderTitle')}
          selectedFolder={destination.folder}
          onSelect={selectFolder}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'name' && (
        <NameDialog
          title={t('importNotes.destination.nameTitle')}
          fieldLabel={t('library.set.name')}
          submitLabel={t('common.done')}
          initialName={destination.setName}
          maxLength={MAX_SET_NAME_LENGTH}
          onSubmit={renameSet}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
