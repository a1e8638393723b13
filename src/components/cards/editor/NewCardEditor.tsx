import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { insertCards } from '@/db/cards/insert-cards';
import type { CardSet } from '@/db/schema/library';
import { useCardForm } from '@/hooks/cards/use-card-form';
import { useRequirePro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { listCardVariants } from '@/lib/cards/card-variants';

import { CardEditor } from './CardEditor';

const EMPTY_NOTE = { front: '', back: '' };

type SaveAction = 'saveAndClose' | 'saveAndReset';

type Props = { set: CardSet };

export function NewCardEditor({ set }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  const requirePro = useRequirePro();
  const form = useCardForm(EMPTY_NOTE, { pathname: '/sets/[setId]', params: { setId: set.id } });
  const [blockedAction, setBlockedAction] = useState<SaveAction | null>(null);
  const cardCount = listCardVariants(form.note, set.hasReverseCards).length;

  function saveNote(action: SaveAction): void {
    form[action]((note) => {
      const result = commit((transaction) => insertCards(transaction, set.id, [note]));
      if (result.isCommitted) {
        showToast({ message: t('cards.editor.added', { count: cardCount }), tone: 'success' });
      } else if (result.cause === 'cardLimit') {
        setBlockedAction(action);
      }
      return result.isCommitted;
    });
  }

  return (
    <>
      <CardEditor
        title={t('cards.editor.new')}
        form={form}
        set={set}
        onSave={() => saveNote('saveAndClose')}
        onSaveAndAdd={() => saveNote('saveAndReset')}
      />
      {blockedAction && (
        <CardLimitDialog
          addedCount={cardCount}
          onOpenPaywall={() => requirePro('cardLimit', () => saveNote(blockedAction))}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
