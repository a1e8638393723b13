import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import type { CardScope } from '@/db/library/card-scope';
import { useLeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { usePracticeExam } from '@/hooks/practice-exam/use-practice-exam';
import type { ExamOptions } from '@/lib/practice-exam/exam-options';

import { EmptyExamScreen } from './EmptyExamScreen';
import { ExamQuestionScreen } from './ExamQuestionScreen';
import { ExamResults } from './ExamResults';
import { SelfGradingScreen } from './SelfGradingScreen';

type Props = { scope: CardScope; options: ExamOptions; onRestart: () => void; onClose: () => void };

/** Runs one exam through its phases, and asks before an unsaved one is left. */
export function ExamSession({ scope, options, onRestart, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const exam = usePracticeExam(scope, options);
  const { phase, items, itemIndex, saveStatus } = exam;
  const guard = useLeaveGuard(
    items.length > 0 && (saveStatus === 'unsaved' || saveStatus === 'failed'),
  );

  function renderPhase(): ReactNode {
    if (phase === 'finished')
      return <ExamResults scope={scope} exam={exam} onRestart={onRestart} onClose={onClose} />;
    const item = items[itemIndex];
    if (!item?.question) return <EmptyExamScreen scopeName={scope.name} onClose={onClose} />;
    const PhaseScreen = phase === 'answering' ? ExamQuestionScreen : SelfGradingScreen;
    return (
      <PhaseScreen
        exam={exam}
        question={item.question}
        response={item.response}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      {renderPhase()}
      {guard.isPrompting && saveStatus !== 'saved' && (
        <ConfirmationDialog
          title={t('practiceExam.leave.title')}
          message={t('practiceExam.leave.message')}
          confirmLabel={t('practiceExam.leave.confirm')}
          cancelLabel={t('practiceExam.leave.cancel')}
          isDestructive
          onConfirm={guard.confirmLeave}
          onCancel={guard.cancelLeave}
        />
      )}
    </>
  );
}
