import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { usePurgeTrash } from '@/hooks/trash/use-purge-trash';

type Props = { entryIds: string[] };

export function EmptyTrashButton({ entryIds }: Props): ReactNode {
  const { t } = useTranslation();
  const purgeEntries = usePurgeTrash();
  const [isConfirming, setIsConfirming] = useState(false);

  function emptyTrash(): void {
    setIsConfirming(false);
    purgeEntries(entryIds);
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
          message={t('trash.deleteAll.message', { count: entryIds.length })}
          confirmLabel={t('trash.deleteAll.confirm')}
          isDestructive
          onConfirm={emptyTrash}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
