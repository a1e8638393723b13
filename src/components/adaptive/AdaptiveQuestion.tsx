import type { ReactNode } from 'react';

import { CardContainer } from '@/components/questions/CardContainer';
import { ChoiceQuestion } from '@/components/questions/ChoiceQuestion';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { SelfGradeButtons } from '@/components/questions/SelfGradeButtons';
import { RevealButton } from '@/components/study/RevealButton';
import { StudyCard } from '@/components/study/StudyCard';
import { hasOptions, isMultipleSelection, type Question } from '@/lib/questions/question';
import type { AdaptiveState } from '@/stores/adaptive/adaptive-state';

import { ChoiceFooter } from './ChoiceFooter';
import { TypedFeedback } from './TypedFeedback';
import { TypedFooter } from './TypedFooter';

type Props = { question: Question; adaptive: AdaptiveState };

function RecallCard({ question, adaptive }: Props): ReactNode {
  const { questionNumber, response, answerStatus, isRevealed, revealCard } = adaptive;
  if (question.kind === 'selfGraded') {
    return (
      <StudyCard
        key={questionNumber}
        card={question.card}
        isRevealed={isRevealed}
        onReveal={revealCard}
      />
    );
  }
  return (
    <QuestionCard question={question} isAnswered={answerStatus !== null}>
      {answerStatus && (
        <TypedFeedback
          question={question}
          typedText={response.typedText}
          answerStatus={answerStatus}
        />
      )}
    </QuestionCard>
  );
}

export function AdaptiveQuestionBody({ question, adaptive }: Props): ReactNode {
  function selectOptions(selectedIndexes: number[]): void {
    adaptive.setResponse({ selectedIndexes, typedText: '' });
    if (!isMultipleSelection(question)) adaptive.submitResponse();
  }

  if (!hasOptions(question)) {
    return (
      <CardContainer>
        <RecallCard question={question} adaptive={adaptive} />
      </CardContainer>
    );
  }
  return (
    <ChoiceQuestion
      question={question}
      selectedIndexes={adaptive.response.selectedIndexes}
      singleOptionRole="button"
      hasFeedback={adaptive.answerStatus !== null}
      onChange={selectOptions}
    />
  );
}

export function AdaptiveQuestionFooter({ question, adaptive }: Props): ReactNode {
  if (hasOptions(question)) return <ChoiceFooter question={question} adaptive={adaptive} />;
  if (question.kind === 'typed') return <TypedFooter adaptive={adaptive} />;
  if (adaptive.isRevealed) return <SelfGradeButtons onMark={adaptive.markCard} />;
  return <RevealButton setId={question.card.setId} onReveal={adaptive.revealCard} />;
}
