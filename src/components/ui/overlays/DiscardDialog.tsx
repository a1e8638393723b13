import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '@/hooks/navigation/use-leave-guard';

import { ConfirmationDialog } from './ConfirmationDialog';

type Props = { guard: LeaveGuard };

/** Asks before unsaved text is lost. */
export function DiscardDialog({ guard }: Props): ReactNode {
  const { t } = useTranslation();
  if (!guard.isPrompting) return null;
  return (
    <ConfirmationDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}
