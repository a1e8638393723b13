import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImagePickerSheet } from '@/components/cards/media/ImagePickerSheet';
import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { insertCards } from '@/db/cards/insert-cards';
import { useRequirePro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';

const MAX_PHOTO_COUNT = 50;

type Props = { setId: string; isOpen: boolean; onClose: () => void };

/**
 * Adds one card to `setId` for each picked photo. Keep it mounted while it is closed, so that it
 * can save the cards after a visit to the Paywall.
 */
export function PhotoCardsSheet({ setId, isOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  const requirePro = useRequirePro();
  const [blockedFileNames, setBlockedFileNames] = useState<string[] | null>(null);

  function saveCards(fileNames: string[]): void {
    onClose();
    const notes = fileNames.map((fileName) => ({ front: '', back: '', frontMedia: [fileName] }));
    const result = commit((transaction) => insertCards(transaction, setId, notes));
    if (result.isCommitted) {
      showToast({ message: t('cards.photoCards.added', { count: notes.length }), tone: 'success' });
    } else if (result.cause === 'cardLimit') {
      setBlockedFileNames(fileNames);
    }
  }

  if (blockedFileNames) {
    return (
      <CardLimitDialog
        addedCount={blockedFileNames.length}
        onOpenPaywall={() => requirePro('cardLimit', () => saveCards(blockedFileNames))}
        onClose={() => setBlockedFileNames(null)}
      />
    );
  }
  if (!isOpen) return null;
  return (
    <ImagePickerSheet
      title={t('cards.photoCards.title')}
      maxCount={MAX_PHOTO_COUNT}
      onPick={saveCards}
      onClose={onClose}
    />
  );
}
