import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { deleteBrewLog } from '@/db/brew/brew-logs';
import { useRuntime } from '@/hooks/runtime/use-runtime';

type Props = { logId: string; onDeleted: () => void };

export function DeleteBrewButton({ logId, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteBrew(): void {
    setIsConfirming(false);
    const { isCommitted } = commit((transaction) => deleteBrewLog(transaction, logId));
    if (!isCommitted) return;
    showToast({ message: t('brew.log.delete.done'), tone: 'success' });
    onDeleted();
  }

  return (
    <>
      <IconButton
        symbol={icons.trash}
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('brew.log.delete.title')}
          message={t('brew.log.delete.message')}
          confirmLabel={t('brew.log.delete.action')}
          isDestructive
          onConfirm={deleteBrew}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
