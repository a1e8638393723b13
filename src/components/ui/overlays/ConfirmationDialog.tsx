import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';

import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

type Props = {
  title: string;
  /** Names the consequence. */
  message: string;
  /** Names the action, such as "Delete set". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onClose={onCancel}>
      <DialogButtons>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onCancel} />
      </DialogButtons>
    </Dialog>
  );
}
