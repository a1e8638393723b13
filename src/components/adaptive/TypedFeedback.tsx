import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlainCardText } from '@/components/cards/PlainCardText';
import { AnswerMedia } from '@/components/questions/AnswerMedia';
import { FittedSide } from '@/components/study/card/FittedSide';
import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { masteryColors, spacing } from '@/constants/theme';
import { fonts, getMaxFontScale, textVariants } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { clampNumber } from '@/lib/number/clamp-number';
import { buildTextSide, type Question } from '@/lib/questions/question';
import type { AnswerStatus } from '@/lib/study/check-typed-answer';
import { diffAnswer, type AnswerDiff } from '@/lib/study/typed-answer/diff-answer';
import { getMaxFontSize } from '@/lib/text/max-font-size';

import { DiffText } from './DiffText';

const ANSWER_FONT_SIZES = { phone: 32, tablet: 44 };

function MarkedAnswer({
  diff,
  expectedText,
}: {
  diff: AnswerDiff;
  expectedText: string;
}): ReactNode {
  const { contentWidth, isTablet } = useViewport();
  const maxFontSize = getMaxFontSize(diff.expectedForm, contentWidth - 2 * spacing.xl);
  const maxFontScale = getMaxFontScale(textVariants.title.fontSize);
  const fontSize = clampNumber(
    maxFontSize,
    textVariants.body.fontSize,
    isTablet ? ANSWER_FONT_SIZES.tablet : ANSWER_FONT_SIZES.phone,
  );
  return (
    <View style={styles.lines}>
      <DiffText
        runs={diff.expectedRuns}
        markColor={masteryColors.known}
        variant="title"
        maxFontSizeMultiplier={clampNumber(maxFontSize / fontSize, 1, maxFontScale)}
        style={{ fontFamily: fonts.bold, fontSize, lineHeight: 1.3 * fontSize }}
      />
      {diff.expectedForm !== expectedText.normalize('NFC') && (
        <PlainCardText text={expectedText} variant="secondary" isCentered />
      )}
    </View>
  );
}

type Props = { question: Question; typedText: string; answerStatus: AnswerStatus };

/** Shows the answer above what the user typed, with the differing letters marked. */
export function TypedFeedback({ question, typedText, answerStatus }: Props): ReactNode {
  const { t } = useTranslation();
  const { expectedText } = question;
  const isMiss = answerStatus === 'incorrect';
  const isSkipped = typedText.trim() === '';
  const isCompared = answerStatus !== 'correct' && !isSkipped;
  const diff = isCompared ? diffAnswer(typedText, expectedText) : null;
  const feedbackKey = answerStatus === 'nearMatch' && diff?.isAccentOnly ? 'accent' : answerStatus;
  const message = t(`adaptive.feedback.${isSkipped ? 'skipped' : feedbackKey}`);
  useAnnouncement(
    t('adaptive.feedback.announcement', { message, answer: getSpokenText(expectedText) }),
  );

  return (
    <>
      {diff ? (
        <MarkedAnswer diff={diff} expectedText={expectedText} />
      ) : (
        <FittedSide side={buildTextSide(expectedText)} />
      )}
      {isCompared && (
        <View style={styles.lines}>
          <Text variant="label" isCentered>
            {t('adaptive.feedback.typedText')}
          </Text>
          <DiffText
            runs={diff?.typedRuns ?? [{ text: typedText, isDifferent: false }]}
            markColor={masteryColors.learning}
            variant="lead"
          />
        </View>
      )}
      <View style={styles.answerStatus}>
        <Badge
          label={message}
          symbol={isMiss ? icons.repeat : icons.check}
          color={isMiss ? masteryColors.learning : masteryColors.known}
        />
      </View>
      {question.explanation !== '' && (
        <PlainCardText text={question.explanation} variant="secondary" />
      )}
      <AnswerMedia question={question} />
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xxs },
  answerStatus: { alignItems: 'center' },
});
