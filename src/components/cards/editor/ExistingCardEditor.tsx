import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { findSet } from '@/db/library/sets';
import { countAddedCards, updateNote } from '@/db/notes/update-note';
import type { Card } from '@/db/schema/library';
import { useCardForm } from '@/hooks/cards/use-card-form';
import { useRequirePro } from '@/hooks/pro/use-pro';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useTrashActions } from '@/hooks/trash/use-trash-actions';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import type { NoteContent } from '@/lib/cards/card-content';

import { CardEditor } from './CardEditor';

type Props = { card: Card };

export function ExistingCardEditor({ card }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, database, showToast } = useRuntime();
  const { trashCards } = useTrashActions();
  const requirePro = useRequirePro();
  const set = useQuery(findSet, card.setId);
  const form = useCardForm(card, { pathname: '/sets/[setId]', params: { setId: card.setId } });
  const [blockedCardCount, setBlockedCardCount] = useState<number | null>(null);

  function saveNote(note: NoteContent): boolean {
    const result = commit((transaction) => updateNote(transaction, card.id, note));
    if (!result.isCommitted) {
      if (result.cause === 'cardLimit') setBlockedCardCount(countAddedCards(database, card, note));
      return false;
    }
    const { trashedCount } = result.value;
    if (trashedCount > 0)
      showToast({ message: t('cards.editor.trashed', { count: trashedCount }) });
    return true;
  }

  const deleteCard = useSingleFlight(() => {
    const isDeleted = trashCards([card.id]);
    if (isDeleted) form.closeForm();
    return isDeleted;
  });

  return (
    <>
      <CardEditor
        title={t('cards.editor.edit')}
        form={form}
        set={set}
        headerAction={
          <IconButton symbol={icons.trash} label={t('cards.editor.delete')} onPress={deleteCard} />
        }
        onSave={() => form.saveAndClose(saveNote)}
      />
      {blockedCardCount !== null && (
        <CardLimitDialog
          addedCount={blockedCardCount}
          onOpenPaywall={() => requirePro('cardLimit', () => form.saveAndClose(saveNote))}
          onClose={() => setBlockedCardCount(null)}
        />
      )}
    </>
  );
}
