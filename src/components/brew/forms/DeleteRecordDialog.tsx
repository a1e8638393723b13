import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import type { Transaction } from '@/db/database';
import { useRuntime } from '@/hooks/runtime/use-runtime';

export type DeleteProps = {
  /** Selects the text of the dialog and of the toast. */
  section: 'log' | 'beans' | 'recipes' | 'tea';
  deleteRecord: (transaction: Transaction) => void;
  onDeleted: () => void;
};

type Props = DeleteProps & { onClose: () => void };

export function DeleteRecordDialog({
  section,
  deleteRecord,
  onDeleted,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();

  function confirmDeletion(): void {
    onClose();
    if (!commit(deleteRecord).isCommitted) return;
    showToast({ message: t(`brew.${section}.delete.done`), tone: 'success' });
    onDeleted();
  }

  return (
    <ConfirmationDialog
      title={t(`brew.${section}.delete.title`)}
      message={t(`brew.${section}.delete.message`)}
      confirmLabel={t(`brew.${section}.delete.action`)}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
