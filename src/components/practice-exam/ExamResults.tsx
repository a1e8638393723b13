import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SummaryIllustration } from '@/components/study/SummaryIllustration';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen } from '@/components/ui/layout/Screen';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { spacing } from '@/constants/theme';
import type { CardScope } from '@/db/library/card-scope';
import type { ExamState } from '@/stores/practice-exam/exam-state';

import { MistakeRow } from './MistakeRow';
import { ScoreHistory } from './ScoreHistory';
import { ScorePanel } from './ScorePanel';

type Props = { scope: CardScope; exam: ExamState; onRestart: () => void; onClose: () => void };

export function ExamResults({ scope, exam, onRestart, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { examId, items, saveStatus, acceptAnswer, retrySave } = exam;
  const missedItems = items.filter(({ isCorrect }) => !isCorrect);
  const hasMisses = missedItems.length > 0;
  // An override reverts the card to its state before the exam, which would discard later answers.
  const [hasStudiedMisses, setHasStudiedMisses] = useState(false);
  const isOverridable = saveStatus === 'saved' && !hasStudiedMisses;

  function studyMissedCards(): void {
    setHasStudiedMisses(true);
    const cardIds = missedItems.map(({ card }) => card.id).join(',');
    const scopeParams = scope.kind === 'set' ? { setId: scope.id } : { folderId: scope.id };
    router.navigate({ pathname: '/study/selection', params: { ...scopeParams, cardIds } });
  }

  const actions = (
    <>
      <ButtonRow>
        <Button label={t('practiceExam.results.restart')} variant="secondary" onPress={onRestart} />
        <Button
          label={t('common.done')}
          variant={hasMisses ? 'secondary' : 'primary'}
          onPress={onClose}
        />
      </ButtonRow>
      {hasMisses && (
        <Button label={t('practiceExam.results.studyMissed')} onPress={studyMissedCards} />
      )}
    </>
  );
  const saveButton = (
    <Button
      label={t('practiceExam.results.save')}
      isLoading={saveStatus === 'saving'}
      onPress={retrySave}
    />
  );

  return (
    <Screen
      header={
        <SessionHeader title={t('practiceExam.title')} subtitle={scope.name} onClose={onClose} />
      }
      footer={saveStatus === 'saved' ? actions : saveButton}
    >
      <VirtualList
        tabIndex={0}
        initialNumToRender={6}
        data={missedItems}
        keyExtractor={({ card }) => card.id}
        ListHeaderComponent={
          <View style={styles.summary}>
            {saveStatus === 'failed' && (
              <Notice tone="error" message={t('practiceExam.results.saveFailed')} />
            )}
            {!hasMisses && <SummaryIllustration />}
            <ScorePanel scopeId={scope.id} exam={exam} />
            <ScoreHistory scopeId={scope.id} currentExamId={examId} />
            {hasMisses && (
              <SectionCaption
                title={t('practiceExam.results.mistakes', { count: missedItems.length })}
              />
            )}
          </View>
        }
        renderItem={({ item: { card, question, response, isVisited }, index }) =>
          question && (
            <RowSurface isFirst={index === 0} isLast={index === missedItems.length - 1}>
              <MistakeRow
                question={question}
                response={response}
                onAccept={isOverridable && isVisited ? () => acceptAnswer(card.id) : undefined}
              />
            </RowSurface>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
