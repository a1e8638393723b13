import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { Button } from '@/components/ui/buttons/Button';
import { useDestination } from '@/hooks/import/use-destination';
import { useInclusionPredicate, usePreview } from '@/hooks/import/use-import-stores';
import { useRequirePro } from '@/hooks/pro/use-pro';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { countCards } from '@/lib/import/draft/inclusion';
import { saveDraft } from '@/stores/import/save-draft';

type Props = { onSaved: (setId: string) => void };

/** Saves the draft. A save over the free limit continues after a purchase. */
export function SaveButton({ onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRouteRuntime();
  const requirePro = useRequirePro();
  const destination = useDestination();
  const isIncluded = useInclusionPredicate();
  const cardCount = countCards(usePreview().entries.filter(isIncluded));
  const [isOverLimit, setIsOverLimit] = useState(false);

  const saveCards = useSingleFlight(async () => {
    const result = await saveDraft(runtime, destination);
    setIsOverLimit(result.status === 'cardLimit');
    if (result.status !== 'saved') return;
    const message = t('importNotes.saved', { count: result.cardCount });
    runtime.services.haptics.play('success');
    runtime.showToast({ message, tone: 'success' });
    const [setId] = result.setIds;
    if (setId) onSaved(setId);
  });

  return (
    <>
      <Button
        label={t('importNotes.save', { count: cardCount })}
        isDisabled={cardCount === 0}
        onPress={saveCards}
      />
      {isOverLimit && (
        <CardLimitDialog
          addedCount={cardCount}
          onOpenPaywall={() => requirePro('cardLimit', saveCards)}
          onClose={() => setIsOverLimit(false)}
        />
      )}
    </>
  );
}
