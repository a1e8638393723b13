import { useRef, useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import type { SetDetails } from '@/db/library/set-details';
import { useCardSelection } from '@/hooks/library/use-card-selection';
import { useChunkChoice } from '@/hooks/study/use-chunk-choice';

import { CardList, type CardListHandle } from './CardList';
import { ChunkPanel } from './ChunkPanel';
import { EmptySet } from './EmptySet';
import { ExamDateSheet } from './ExamDateSheet';
import { ExamPanel } from './ExamPanel';
import { SelectionFooter } from './SelectionFooter';
import { SelectionHeader } from './SelectionHeader';
import { SetHeader } from './SetHeader';
import { StudyButtons } from './StudyButtons';

type Props = { set: SetDetails };

export function SetDetail({ set }: Props): ReactNode {
  const choice = useChunkChoice(set);
  const selection = useCardSelection(set.id);
  const cardListRef = useRef<CardListHandle>(null);
  const [isEditingExamDate, setIsEditingExamDate] = useState(false);
  const editExamDate = (): void => setIsEditingExamDate(true);

  const header = selection.selectedIds ? (
    <SelectionHeader selection={selection} cardCount={set.cardCount} />
  ) : (
    <SetHeader set={set} choice={choice} onEditExamDate={editExamDate} />
  );
  if (set.cardCount === 0) {
    return (
      <Screen header={header}>
        <EmptySet setId={set.id} />
      </Screen>
    );
  }

  const footer = selection.selectedIds ? (
    <SelectionFooter
      set={set}
      selectedIds={selection.selectedIds}
      onReordered={(cardIndex) => cardListRef.current?.scrollToCard(cardIndex)}
      onEndSelection={selection.endSelection}
    />
  ) : (
    <StudyButtons setId={set.id} onStudy={() => choice.openChunk('/study/[setId]')} />
  );
  return (
    <Screen header={header} footer={footer}>
      <CardList ref={cardListRef} set={set} selection={selection}>
        <ExamPanel set={set} onPress={editExamDate} />
        <ChunkPanel set={set} choice={choice} />
      </CardList>
      {isEditingExamDate && <ExamDateSheet set={set} onClose={() => setIsEditingExamDate(false)} />}
    </Screen>
  );
}
