import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { updateCardText } from '@/db/cards/update-note';
import { findSet } from '@/db/library/sets';
import type { Card } from '@/db/schema/library';
import { useCardForm } from '@/hooks/cards/use-card-form';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useTrashActions } from '@/hooks/trash/use-trash-actions';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';

import { CardEditor } from './CardEditor';

type Props = { card: Card };

export function ExistingCardEditor({ card }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const { trashCards } = useTrashActions();
  const set = useQuery(findSet, card.setId);
  const form = useCardForm(card.setId, card);

  function saveCard(): void {
    const isSaved = form.submitDraft(
      (cardText) =>
        commit((transaction) => updateCardText(transaction, card.id, cardText)).isCommitted,
    );
    if (isSaved) form.closeForm();
  }

  const deleteCard = useSingleFlight(() => {
    const isDeleted = trashCards([card.id]);
    if (isDeleted) form.closeForm();
    return isDeleted;
  });

  return (
    <CardEditor
      subtitle={t('setDetail.editor.edit')}
      setName={set?.name ?? ''}
      form={form}
      headerAction={
        <IconButton
          symbol={icons.trash}
          label={t('setDetail.editor.delete')}
          onPress={deleteCard}
        />
      }
      footer={<Button label={t('common.save')} onPress={saveCard} />}
    />
  );
}
