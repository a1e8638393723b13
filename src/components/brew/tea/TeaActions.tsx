import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { NameDialog } from '@/components/ui/overlays/NameDialog';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { deleteCustomTea, saveCustomTea } from '@/db/brew/custom-teas';
import type { TeaSelection } from '@/hooks/brew/use-tea-selection';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { MAX_NAME_LENGTH } from '@/lib/brew/ranges';

import { TeaAdjustmentSheet } from './TeaAdjustmentSheet';
import { DeleteRecordDialog } from '../forms/DeleteRecordDialog';

type Props = { selection: TeaSelection; volumeMl: number | undefined };

/** Adjusts the selected tea, saves it as the user's own, and deletes a saved one. */
export function TeaActions({ selection, volumeMl }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  const [overlay, setOverlay] = useState<'adjust' | 'saveAs' | 'update' | 'delete' | null>(null);
  const { profile, customTea, isAdjusted } = selection;
  const updatedTea = overlay === 'update' ? customTea : undefined;
  const updateLabel = t(isAdjusted ? 'brew.tea.update' : 'brew.tea.rename');
  const closeOverlay = (): void => setOverlay(null);

  function saveTea(name: string): boolean {
    const result = commit((transaction) =>
      saveCustomTea(transaction, { ...profile, name }, updatedTea?.id),
    );
    if (!result.isCommitted) return false;
    selection.selectCustomTea(result.value);
    showToast({ message: t('brew.tea.saved'), tone: 'success' });
    return true;
  }

  return (
    <>
      <ListSection>
        <ListRow
          title={t('brew.tea.adjust')}
          subtitle={t('brew.tea.adjustHint')}
          symbol={icons.options}
          value={isAdjusted ? t('brew.tea.adjusted') : undefined}
          onPress={() => setOverlay('adjust')}
        />
        {customTea && (
          <ListRow title={updateLabel} symbol={icons.edit} onPress={() => setOverlay('update')} />
        )}
        {(isAdjusted || !customTea) && (
          <ListRow
            title={t('brew.tea.saveAs')}
            symbol={icons.bookmark}
            onPress={() => setOverlay('saveAs')}
          />
        )}
        {customTea && (
          <ListRow
            title={t('brew.tea.delete.row')}
            symbol={icons.trash}
            titleColor={colors.dangerText}
            hasChevron={false}
            onPress={() => setOverlay('delete')}
          />
        )}
      </ListSection>
      {overlay === 'adjust' && (
        <TeaAdjustmentSheet selection={selection} volumeMl={volumeMl} onClose={closeOverlay} />
      )}
      {(overlay === 'saveAs' || updatedTea) && (
        <NameDialog
          title={updatedTea ? updateLabel : t('brew.tea.saveAs')}
          fieldLabel={t('brew.tea.nameField')}
          placeholder={t('brew.tea.namePlaceholder')}
          initialName={updatedTea?.name}
          submitLabel={t('common.save')}
          maxLength={MAX_NAME_LENGTH}
          onSubmit={saveTea}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && customTea && (
        <DeleteRecordDialog
          section="tea"
          deleteRecord={(transaction) => deleteCustomTea(transaction, customTea.id)}
          onDeleted={() => selection.selectType(customTea.teaId, customTea.style)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
