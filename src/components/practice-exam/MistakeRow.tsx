import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSideView } from '@/components/cards/CardSideView';
import { PlainCardText } from '@/components/cards/PlainCardText';
import { Chip } from '@/components/ui/buttons/Chip';
import { Icon } from '@/components/ui/content/Icon';
import { icons } from '@/constants/icons';
import { masteryColors, spacing } from '@/constants/theme';
import { hasStandaloneAnswer } from '@/lib/questions/answer-traits';
import { getOptionLetter } from '@/lib/questions/parse-quiz';
import {
  buildTextSide,
  isResponseEmpty,
  TRUE_INDEX,
  type Question,
  type QuestionResponse,
} from '@/lib/questions/question';

function describeResponse(question: Question, response: QuestionResponse, t: TFunction): string {
  const { selectedIndexes, typedText } = response;
  if (isResponseEmpty(response)) return t('practiceExam.results.noAnswer');
  if (question.kind === 'trueFalse') {
    return selectedIndexes.includes(TRUE_INDEX)
      ? t('practiceExam.results.acceptedProposal', { text: question.proposal.text })
      : t('practiceExam.results.rejectedProposal');
  }
  if (!('options' in question)) return typedText;
  return question.options
    .map(({ text }, index) =>
      question.kind === 'quiz' ? `${getOptionLetter(index)}) ${text}` : text,
    )
    .filter((_, index) => selectedIndexes.includes(index))
    .join('\n');
}

function AnswerLine({
  isCorrect,
  children,
}: {
  isCorrect: boolean;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const label = t(
    isCorrect ? 'practiceExam.results.correctAnswer' : 'adaptive.question.answerField',
  );
  return (
    <View style={styles.line}>
      <View accessible role="img" aria-label={label} style={styles.icon}>
        <Icon
          symbol={isCorrect ? icons.check : icons.close}
          size={18}
          color={isCorrect ? masteryColors.known : masteryColors.learning}
        />
      </View>
      <View style={styles.lineText}>{children}</View>
    </View>
  );
}

type Props = {
  question: Question;
  response: QuestionResponse;
  /** Counts a written answer as correct. Omit it while that is not possible. */
  onAccept?: () => void;
};

export function MistakeRow({ question, response, onAccept }: Props): ReactNode {
  const { t } = useTranslation();
  const { topic, prompt, answer, expectedText, isAnswerInline } = question;
  const isAnswerInPlace = isAnswerInline && !hasStandaloneAnswer(question);
  // A formula or a diagram may have been answered on paper.
  const canOverride =
    question.kind === 'selfGraded' || (question.kind === 'typed' && !isResponseEmpty(response));

  return (
    <View style={styles.row}>
      <View style={styles.prompt}>
        {topic !== '' && <PlainCardText text={topic} variant="caption" />}
        <CardSideView side={isAnswerInPlace ? answer : prompt} variant="bodyStrong" />
      </View>
      <AnswerLine isCorrect={false}>
        <PlainCardText
          text={describeResponse(question, response, t)}
          variant="secondary"
          color={masteryColors.learning}
        />
      </AnswerLine>
      {!isAnswerInPlace && (
        <AnswerLine isCorrect>
          <CardSideView
            side={{ ...buildTextSide(expectedText), media: isAnswerInline ? [] : answer.media }}
            variant="secondary"
            color={masteryColors.known}
          />
        </AnswerLine>
      )}
      {question.explanation !== '' && (
        <PlainCardText text={question.explanation} variant="footnote" />
      )}
      {onAccept && canOverride && (
        <View style={styles.action}>
          <Chip label={t('adaptive.countAsCorrect')} onPress={onAccept} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.lg },
  prompt: { gap: spacing.xxs, marginBottom: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  icon: { marginTop: spacing.xxs },
  lineText: { flex: 1 },
  action: { alignItems: 'flex-start', marginBottom: -spacing.xs },
});
