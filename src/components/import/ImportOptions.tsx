import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FolderPicker } from '@/components/library/FolderPicker';
import { Button } from '@/components/ui/buttons/Button';
import { Chip } from '@/components/ui/buttons/Chip';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { PickerRow } from '@/components/ui/lists/PickerRow';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { NameDialog } from '@/components/ui/overlays/NameDialog';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { listSetChoices } from '@/db/library/set-choices';
import type { ImportDraft } from '@/hooks/import/use-import-draft';
import { useQuery } from '@/hooks/runtime/use-query';
import type { DestinationFolder } from '@/lib/import/draft/destination';
import { NOTE_FORMATS } from '@/lib/import/types';
import { MAX_SET_NAME_LENGTH } from '@/lib/limits';

type Props = { draft: ImportDraft };

/** The format and the destination of an import. */
export function ImportOptions({ draft }: Props): ReactNode {
  const { t } = useTranslation();
  const setChoices = useQuery(listSetChoices);
  const [overlay, setOverlay] = useState<'set' | 'folder' | 'name' | null>(null);
  const { destination } = draft;
  const isNewSet = destination.kind === 'newSet';

  function closeOverlay(): void {
    setOverlay(null);
  }

  function selectSet(setId: string): void {
    draft.selectExistingSet(setId);
    closeOverlay();
  }

  function selectFolder(folder: DestinationFolder): boolean {
    draft.selectNewSet(folder);
    return true;
  }

  function renameSet(name: string): boolean {
    draft.renameNewSet(name);
    return true;
  }

  return (
    <>
      <ListSection>
        <PickerRow
          label={t('importNotes.format.label')}
          options={NOTE_FORMATS.map((value) => ({
            value,
            label: t(`importNotes.format.${value}`),
          }))}
          value={draft.format}
          onChange={draft.selectFormat}
        />
        <View>
          <ListRow
            title={t('importNotes.destination.label')}
            value={isNewSet ? t('library.set.new') : destination.setName}
            onPress={() => setOverlay(setChoices.length > 0 ? 'set' : 'name')}
          />
          {isNewSet && (
            <View style={styles.chips}>
              <Chip
                label={destination.setName}
                aria-label={t('importNotes.destination.nameButton', { name: destination.setName })}
                symbol={icons.edit}
                onPress={() => setOverlay('name')}
              />
              <Chip
                label={destination.folder.name}
                aria-label={t('importNotes.destination.folderButton', {
                  name: destination.folder.name,
                })}
                symbol={icons.folder}
                onPress={() => setOverlay('folder')}
              />
            </View>
          )}
        </View>
      </ListSection>
      {overlay === 'set' && (
        <ChoiceSheet
          title={t('importNotes.destination.label')}
          choices={setChoices.map(({ id, name, folderName }) => ({
            id,
            title: name,
            subtitle: folderName,
          }))}
          selectedId={isNewSet ? undefined : destination.setId}
          onSelect={selectSet}
          onClose={closeOverlay}
        >
          <Button
            label={t('library.set.new')}
            variant="secondary"
            symbol={icons.add}
            onPress={() => setOverlay('folder')}
          />
        </ChoiceSheet>
      )}
      {overlay === 'folder' && (
        <FolderPicker
          title={t('importNotes.destination.folderTitle')}
          selectedFolder={isNewSet ? destination.folder : undefined}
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

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
