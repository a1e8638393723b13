import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer } from '@/components/questions/CardContainer';
import { ChoiceQuestion } from '@/components/questions/ChoiceQuestion';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Screen } from '@/components/ui/layout/Screen';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { deferRender } from '@/hooks/runtime/defer-render';
import { useTheme } from '@/hooks/ui/use-theme';
import { countUnansweredItems } from '@/lib/practice-exam/exam-items';
import { hasOptions, isResponseEmpty } from '@/lib/questions/question';

import type { ExamItemProps } from './exam-item-props';
import { ExamControls } from './ExamControls';
import { ExamCountdown } from './ExamCountdown';
import { ExamOverviewSheet } from './ExamOverviewSheet';

type Props = ExamItemProps & { onClose: () => void };

export function ExamQuestionScreen({ exam, question, response, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const [overlay, setOverlay] = useState<'overview' | 'confirmation' | null>(null);
  const { items, itemIndex, startedAt, endsAt, setResponse, submitExam } = exam;
  const questionCount = items.length;
  const unansweredCount = countUnansweredItems(items);
  const answeredCount = questionCount - unansweredCount;
  const confirmFinish = (): void => setOverlay('confirmation');
  const closeOverlay = (): void => setOverlay(null);

  function selectOptions(selectedIndexes: number[]): void {
    setResponse(itemIndex, { selectedIndexes, typedText: '' });
  }

  const header = (
    <SessionHeader
      title={t('practiceExam.position', { questionNumber: itemIndex + 1, questionCount })}
      subtitle={
        Number.isFinite(endsAt) ? (
          <ExamCountdown startedAt={startedAt} endsAt={endsAt} onTimeout={submitExam} />
        ) : (
          t('practiceExam.answeredCount', { answeredCount })
        )
      }
      progress={{
        label: t('practiceExam.progress'),
        value: answeredCount,
        total: questionCount,
        segmentColors: items.map((item) =>
          isResponseEmpty(item.response) ? colors.track : accent,
        ),
      }}
      onClose={onClose}
    >
      <IconButton
        symbol={icons.list}
        label={t('practiceExam.overview.title')}
        onPress={() => setOverlay('overview')}
      />
    </SessionHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        <ExamControls
          exam={exam}
          question={question}
          response={response}
          onFinish={confirmFinish}
        />
      }
    >
      {hasOptions(question) ? (
        <ChoiceQuestion
          question={question}
          selectedIndexes={response.selectedIndexes}
          singleOptionRole="radio"
          onChange={deferRender(selectOptions)}
        />
      ) : (
        <CardContainer>
          <QuestionCard question={question} />
        </CardContainer>
      )}
      {overlay === 'overview' && (
        <ExamOverviewSheet exam={exam} onFinish={confirmFinish} onClose={closeOverlay} />
      )}
      {overlay === 'confirmation' && (
        <ConfirmationDialog
          title={t('practiceExam.submit.title')}
          message={t('practiceExam.submit.message', { count: unansweredCount })}
          confirmLabel={t('practiceExam.submit.confirm')}
          cancelLabel={t('practiceExam.submit.cancel')}
          onConfirm={submitExam}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}
