import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { colors } from '@/constants/theme';
import { countAllCards } from '@/db/cards/cards';
import type { DeckSelectionState } from '@/hooks/anki/use-deck-selection';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { FREE_CARD_LIMIT } from '@/lib/limits';

type Props = { selection: DeckSelectionState };

/** Warns while the selection exceeds the free limit. Such an import continues after a purchase. */
export function ImportDecksButton({ selection }: Props): ReactNode {
  const { t } = useTranslation();
  const { ankiImportStore, services } = useRouteRuntime();
  const requirePro = useRequirePro();
  const isPro = useIsPro();
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);
  const {
    selectableDecks,
    selectedDecks: decks,
    selectedCardCount,
    shouldKeepSchedule,
  } = selection;
  const remainingCount = Math.max(0, FREE_CARD_LIMIT - useQuery(countAllCards));
  const isOverLimit = !isPro && selectedCardCount > remainingCount;
  const hasDeckWithinLimit = selectableDecks.some((deck) => deck.newCardCount <= remainingCount);

  const importDecks = useSingleFlight(async () => {
    const status = await ankiImportStore.getState().importDecks({ decks, shouldKeepSchedule });
    if (status === 'saved') services.haptics.play('success');
    if (status === 'cardLimit') setIsLimitDialogOpen(true);
  });

  return (
    <>
      {isOverLimit && (
        <Text
          role="alert"
          variant="caption"
          color={colors.warning}
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {t(`anki.overLimit.${hasDeckWithinLimit ? 'fewerDecks' : 'noDeckFits'}`, {
            count: remainingCount,
          })}
        </Text>
      )}
      <Button
        label={t('anki.import', { count: selectedCardCount })}
        isDisabled={selectedCardCount === 0}
        onPress={isOverLimit ? () => setIsLimitDialogOpen(true) : importDecks}
      />
      {isLimitDialogOpen && (
        <CardLimitDialog
          addedCount={selectedCardCount}
          onOpenPaywall={() => requirePro('cardLimit', importDecks)}
          onClose={() => setIsLimitDialogOpen(false)}
        />
      )}
    </>
  );
}
