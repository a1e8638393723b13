import { useRef, useState, type ReactNode } from 'react';

import { PhotoCardsSheet } from '@/components/cards/editor/PhotoCardsSheet';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Screen } from '@/components/ui/layout/Screen';
import type { ListFilter, SetDetails } from '@/db/set-detail/set-details';
import { findExamPlan } from '@/db/study/exam-plans';
import { useCardSelection } from '@/hooks/library/use-card-selection';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useChunkChoice } from '@/hooks/study/use-chunk-choice';
import { getNextExamTask } from '@/lib/study/exam-plan';

import { CardList, type CardListHandle } from './CardList';
import { CardListHeading } from './CardListHeading';
import { ChunkPanel } from './ChunkPanel';
import { EmptySet } from './EmptySet';
import { ExamDateSheet } from './ExamDateSheet';
import { ExamPanel } from './ExamPanel';
import { LanguageOverlays } from './LanguageOverlays';
import { MasteryPanel } from './MasteryPanel';
import { ModeTiles } from './ModeTiles';
import { SelectionFooter } from './SelectionFooter';
import { SelectionHeader } from './SelectionHeader';
import { SetHeader, type SetSheet } from './SetHeader';
import { StudyButtons } from './StudyButtons';

type Props = { set: SetDetails };

export function SetDetail({ set }: Props): ReactNode {
  const [filter, setFilter] = useState<ListFilter>('all');
  if (filter !== 'all' && set.counts[filter] === 0) setFilter('all');
  const choice = useChunkChoice(set);
  const selection = useCardSelection(set.id, filter);
  const plan = useQuery(findExamPlan, set.id, useTodayKey());
  const cardListRef = useRef<CardListHandle>(null);
  const [sheet, setSheet] = useState<SetSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const hasCards = set.cardCount > 0;

  function startSelection(): void {
    selection.selectNone();
    cardListRef.current?.scrollToHeading();
  }

  const header = selection.selectedIds ? (
    <SelectionHeader selection={selection} cardCount={set.counts[filter]} />
  ) : (
    <SetHeader set={set} onOpenSheet={setSheet} />
  );
  const footer = selection.selectedIds ? (
    <SelectionFooter
      set={set}
      selectedIds={selection.selectedIds}
      isFiltered={filter !== 'all'}
      onReordered={(cardIndex) => cardListRef.current?.scrollToCard(cardIndex)}
      onEndSelection={selection.endSelection}
    />
  ) : (
    <StudyButtons
      set={set}
      choice={choice}
      filter={filter}
      hasExamWork={plan !== undefined && getNextExamTask(plan) !== null}
    />
  );
  const heading = (
    <CardListHeading
      set={set}
      filter={filter}
      selection={selection}
      onChangeFilter={setFilter}
      onStartSelection={startSelection}
    />
  );

  return (
    <Screen header={header} footer={hasCards && footer}>
      {hasCards ? (
        <CardList
          ref={cardListRef}
          set={set}
          filter={filter}
          selection={selection}
          heading={heading}
        >
          <ExamPanel set={set} plan={plan} onEditDate={() => setSheet('examDate')} />
          <MasteryPanel counts={set.counts} />
          <ModeTiles set={set} choice={choice} />
          <DeferredContent>
            <ChunkPanel set={set} choice={choice} />
          </DeferredContent>
        </CardList>
      ) : (
        <EmptySet setId={set.id} onAddPhotos={() => setSheet('photos')} />
      )}
      {sheet === 'examDate' && <ExamDateSheet set={set} onClose={closeSheet} />}
      <LanguageOverlays set={set} isOpen={sheet === 'languages'} onClose={closeSheet} />
      <PhotoCardsSheet setId={set.id} isOpen={sheet === 'photos'} onClose={closeSheet} />
    </Screen>
  );
}
