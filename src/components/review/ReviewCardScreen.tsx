import { useDeferredValue, useState, type ReactNode } from 'react';

import { ReviewRecitation } from '@/components/memorization/ReviewRecitation';
import { RevealButton } from '@/components/study/RevealButton';
import { Screen } from '@/components/ui/layout/Screen';
import type { ReviewCard } from '@/db/review/review-queue';
import { useStudyOptions } from '@/hooks/study/use-study-options';
import { canReciteCard } from '@/lib/memorization/review-recitation';
import type { ReviewSession } from '@/stores/review/review-session';

import { GradeButtons } from './GradeButtons';
import { ReviewCardPanel } from './ReviewCardPanel';

type Props = { header: ReactNode; card: ReviewCard; session: ReviewSession };

/** Shows `card` for grading. Reciting, once chosen, stays on for each card that can be recited. */
export function ReviewCardScreen({ header, card, session }: Props): ReactNode {
  const [shouldRecite, setShouldRecite] = useState(false);
  // `DeferredContent` would defer the panel again after each recitation, which unmounts it.
  const isPanelMounted = useDeferredValue(true, false);
  const { isRevealed, recitedPercent, revealCard, finishRecitation, gradeCard } = session;
  const { setId, setName, srsState } = card;
  const options = useStudyOptions(setId);
  const isRecitable = !isRevealed && canReciteCard(card, options.shouldSwapSides);

  if (shouldRecite && isRecitable) {
    return (
      <ReviewRecitation
        key={card.id}
        header={header}
        card={card}
        contextLabel={setName}
        onFinish={finishRecitation}
        onStop={() => setShouldRecite(false)}
      />
    );
  }

  const footer = isRevealed ? (
    <GradeButtons reviewState={srsState} recitedPercent={recitedPercent} onGrade={gradeCard} />
  ) : (
    <RevealButton isLongPress={options.shouldHideAnswer} onReveal={revealCard} />
  );
  return (
    <Screen header={header} footer={footer}>
      {isPanelMounted && (
        <ReviewCardPanel
          card={card}
          options={options}
          isRevealed={isRevealed}
          onReveal={revealCard}
          onRecite={isRecitable ? () => setShouldRecite(true) : undefined}
        />
      )}
    </Screen>
  );
}
