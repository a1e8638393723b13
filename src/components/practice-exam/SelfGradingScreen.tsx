import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardContainer } from '@/components/questions/CardContainer';
import { QuestionCard } from '@/components/questions/QuestionCard';
import { SelfGradeButtons } from '@/components/questions/SelfGradeButtons';
import { FittedSide } from '@/components/study/card/FittedSide';
import { Text } from '@/components/ui/content/Text';
import { Screen } from '@/components/ui/layout/Screen';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { colors, radii, spacing } from '@/constants/theme';

import type { ExamItemProps } from './exam-item-props';

type Props = ExamItemProps & { onClose: () => void };

/** After submission, shows a written answer beside the card's own for the user to grade. */
export function SelfGradingScreen({ exam, question, response, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const count = exam.items.filter(({ isCorrect }) => isCorrect === null).length;
  const header = (
    <SessionHeader
      title={t('practiceExam.selfGrading.title')}
      subtitle={t('practiceExam.selfGrading.remaining', { count })}
      onClose={onClose}
    />
  );

  return (
    <Screen header={header} footer={<SelfGradeButtons onMark={exam.markItem} />}>
      <CardContainer>
        <QuestionCard question={question} isAnswered>
          {!question.isAnswerInline && <FittedSide side={question.answer} />}
          <View style={styles.response}>
            <Text variant="label">{t('adaptive.question.answerField')}</Text>
            <Text>{response.typedText}</Text>
          </View>
        </QuestionCard>
      </CardContainer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  response: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.sheen,
  },
});
