import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { deleteAllTrashEntries } from '@/db/trash/trash-entries';
import { useRuntime } from '@/hooks/runtime/use-runtime';

type Props = { entryCount: number };

export function EmptyTrashButton({ entryCount }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function emptyTrash(): void {
    setIsConfirming(false);
    commit(deleteAllTrashEntries);
  }

  return (
    <>
      <Button
        label={t('trash.deleteAll.label')}
        variant="secondary"
        symbol={icons.trash}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('trash.deleteAll.title')}
          message={t('trash.deleteAll.message', { count: entryCount })}
          confirmLabel={t('trash.deleteAll.confirm')}
          isDestructive
          onConfirm={emptyTrash}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
