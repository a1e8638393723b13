import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';

type Props = {
  name: string;
  message: string;
  confirmLabel: string;
  /** The dialog closes when this returns `true`. */
  onDelete: () => boolean;
  onClose: () => void;
};

/** Confirms the deletion of the folder or set called `name`. */
export function DeleteDialog({ name, message, confirmLabel, onDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const confirmDeletion = useSingleFlight(() => {
    const isDeleted = onDelete();
    if (isDeleted) onClose();
    return isDeleted;
  });

  return (
    <ConfirmationDialog
      title={t('library.deleteTitle', { name })}
      message={message}
      confirmLabel={confirmLabel}
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
