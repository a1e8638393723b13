import type { ReactNode } from 'react';

import { CardContainer } from '@/components/questions/CardContainer';
import { ChoiceQuestion } from '@/components/questions/ChoiceQuestion';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { SelfGradeButtons } from '@/components/questions/SelfGradeButtons';
import { RevealButton } from '@/components/study/RevealButton';
import { StudyCard } from '@/components/study/StudyCard';
import { deferRender } from '@/hooks/runtime/defer-render';
import { hasOptions, isMultipleSelection, type Question } from '@/lib/questions/question';
import type { StudyOptions } from '@/lib/study/study-options';
import type { AdaptiveState } from '@/stores/adaptive/adaptive-state';

import { ChoiceFooter } from './ChoiceFooter';
import { TypedFeedback } from './TypedFeedback';
import { TypedFooter } from './TypedFooter';

type Props = { question: Question; adaptive: AdaptiveState; studyOptions: StudyOptions };

function RecallCard({ question, adaptive, studyOptions }: Props): ReactNode {
  const { questionNumber, response, answerStatus, isRevealed, revealCard } = adaptive;
  if (question.kind === 'selfGraded') {
    return (
      <StudyCard
        key={questionNumber}
        card={question.card}
        options={studyOptions}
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

export function AdaptiveQuestionBody({ question, adaptive, studyOptions }: Props): ReactNode {
  function selectOptions(selectedIndexes: number[]): void {
    adaptive.setResponse({ selectedIndexes, typedText: '' });
    if (!isMultipleSelection(question)) adaptive.submitResponse();
  }

  if (!hasOptions(question)) {
    return (
      <CardContainer>
        <RecallCard question={question} adaptive={adaptive} studyOptions={studyOptions} />
      </CardContainer>
    );
  }
  return (
    <ChoiceQuestion
      question={question}
      selectedIndexes={adaptive.response.selectedIndexes}
      singleOptionRole="button"
      hasFeedback={adaptive.answerStatus !== null}
      onChange={deferRender(selectOptions)}
    />
  );
}

export function AdaptiveQuestionFooter({ question, adaptive, studyOptions }: Props): ReactNode {
  if (hasOptions(question)) return <ChoiceFooter question={question} adaptive={adaptive} />;
  if (question.kind === 'typed') return <TypedFooter adaptive={adaptive} />;
  if (adaptive.isRevealed) return <SelfGradeButtons onMark={adaptive.markCard} />;
  return (
    <RevealButton isLongPress={studyOptions.shouldHideAnswer} onReveal={adaptive.revealCard} />
  );
}
