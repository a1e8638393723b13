import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { countAllCards } from '@/db/cards/cards';
import { useQuery } from '@/hooks/runtime/use-query';
import { FREE_CARD_LIMIT } from '@/lib/limits';

type Props = { addedCount: number; onOpenPaywall: () => void; onClose: () => void };

/** Explains a commit that failed with the cause `cardLimit`. */
export function CardLimitDialog({ addedCount, onOpenPaywall, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const existingCount = useQuery(countAllCards);

  function openPaywall(): void {
    onClose();
    onOpenPaywall();
  }

  return (
    <ConfirmationDialog
      title={t('common.cardLimit.title')}
      message={t('common.cardLimit.message', { limit: FREE_CARD_LIMIT, existingCount, addedCount })}
      confirmLabel={t('common.cardLimit.confirm')}
      cancelLabel={t('common.cardLimit.cancel')}
      onConfirm={openPaywall}
      onCancel={onClose}
    />
  );
}
