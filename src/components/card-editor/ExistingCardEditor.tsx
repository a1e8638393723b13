import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { icons } from '@/constants/icons';
import { updateCardText } from '@/db/cards';
import type { Card } from '@/db/schema/library';
import { findSet } from '@/db/sets';
import { useCardForm } from '@/hooks/use-card-form';
import { useQuery } from '@/hooks/use-query';
import { useRuntime } from '@/hooks/use-runtime';
import { useSubmitOnce } from '@/hooks/use-submit-once';
import { useTrashActions } from '@/hooks/use-trash-actions';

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

  const deleteCard = useSubmitOnce(() => {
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
