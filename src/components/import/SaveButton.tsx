import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { Button } from '@/components/ui/buttons/Button';
import { importCards } from '@/db/import/import-cards';
import type { ImportDraft } from '@/hooks/import/use-import-draft';
import { useRequirePro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';

type Props = { draft: ImportDraft; onSaved: (setId: string) => void };

/** Saves `draft` whole or not at all. A save over the free limit continues after a purchase. */
export function SaveButton({ draft: { preview, destination, format }, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast, services } = useRuntime();
  const requirePro = useRequirePro();
  const [isOverLimit, setIsOverLimit] = useState(false);

  const saveCards = useSingleFlight(() => {
    const cards = preview.getCardsToSave();
    if (cards.length === 0) return false;
    const result = commit((transaction) => importCards(transaction, destination, cards, format));
    if (!result.isCommitted) {
      setIsOverLimit(result.cause === 'cardLimit');
      return false;
    }
    services.haptics.play('success');
    showToast({ message: t('importNotes.saved', { count: cards.length }), tone: 'success' });
    onSaved(result.value);
    return true;
  });

  return (
    <>
      <Button
        label={t('importNotes.save', { count: preview.includedCount })}
        isDisabled={preview.includedCount === 0}
        onPress={saveCards}
      />
      {isOverLimit && (
        <CardLimitDialog
          addedCount={preview.includedCount}
          onOpenPaywall={() => requirePro('cardLimit', saveCards)}
          onClose={() => setIsOverLimit(false)}
        />
      )}
    </>
  );
}
