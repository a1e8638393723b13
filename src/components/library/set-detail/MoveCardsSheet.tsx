import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryNameDialog } from '@/components/library/LibraryNameDialog';
import { Button } from '@/components/ui/buttons/Button';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { icons } from '@/constants/icons';
import { moveCardsInSteps } from '@/db/cards/card-order';
import { listSetChoices } from '@/db/library/set-choices';
import { createSet } from '@/db/library/sets';
import type { CardSet } from '@/db/schema/library';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { commitInSteps } from '@/stores/commit-in-steps';

type Props = { sourceSet: CardSet; cardIds: string[]; onMoved: () => void; onClose: () => void };

export function MoveCardsSheet({ sourceSet, cardIds, onMoved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const otherSets = useQuery(listSetChoices).filter(({ id }) => id !== sourceSet.id);
  const [isNamingSet, setIsNamingSet] = useState(false);
  const count = cardIds.length;

  /** Creates `targetSet` beside `sourceSet` first when it has no `id`. */
  function moveToSet(targetSet: { id?: string; name: string }): boolean {
    const isAccepted = commitInSteps(runtime, {
      jobTitle: t('setDetail.selection.jobs.move'),
      write(transaction) {
        const targetSetId =
          targetSet.id ?? createSet(transaction, sourceSet.folderId, targetSet.name);
        return moveCardsInSteps(transaction, cardIds, targetSetId);
      },
      onEnd({ isCommitted }) {
        const message = t('setDetail.selection.moved', { count, name: targetSet.name });
        if (isCommitted) runtime.showToast({ message, tone: 'success' });
      },
    });
    if (isAccepted) onMoved();
    return isAccepted;
  }

  function selectSet(setId: string): void {
    const targetSet = otherSets.find(({ id }) => id === setId);
    if (targetSet) moveToSet(targetSet);
  }

  if (isNamingSet)
    return (
      <LibraryNameDialog kind="set" onSubmit={(name) => moveToSet({ name })} onClose={onClose} />
    );
  return (
    <ChoiceSheet
      title={t('setDetail.selection.moveTitle', { count })}
      choices={otherSets.map(({ id, name, folderName }) => ({
        id,
        title: name,
        subtitle: folderName,
      }))}
      onSelect={selectSet}
      onClose={onClose}
    >
      <Button
        label={t('library.set.new')}
        symbol={icons.addSet}
        variant="secondary"
        onPress={() => setIsNamingSet(true)}
      />
    </ChoiceSheet>
  );
}
