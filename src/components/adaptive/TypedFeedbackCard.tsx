import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerCard } from '@/components/questions/AnswerCard';
import { AnswerMedia } from '@/components/questions/AnswerMedia';
import { PlainCardText } from '@/components/questions/PlainCardText';
import { FittedSide } from '@/components/study/card/FittedSide';
import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { masteryColors, spacing } from '@/constants/theme';
import { fonts, textVariants } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { clampNumber } from '@/lib/number/clamp-number';
import { buildTextSide, type Question } from '@/lib/questions/question';
import { diffAnswer, type AnswerDiff } from '@/lib/questions/typed-answer/diff-answer';
import type { Verdict } from '@/lib/study/check-typed-answer';
import { getMaxFontSize } from '@/lib/study/max-font-size';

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
  const fontSize = clampNumber(
    getMaxFontSize(diff.expectedForm, contentWidth - 2 * spacing.xl),
    textVariants.body.fontSize,
    isTablet ? ANSWER_FONT_SIZES.tablet : ANSWER_FONT_SIZES.phone,
  );
  return (
    <View style={styles.lines}>
      <DiffText
        runs={diff.expectedRuns}
        markColor={masteryColors.known}
        variant="title"
        style={{ fontFamily: fonts.bold, fontSize, lineHeight: 1.3 * fontSize }}
      />
      {diff.expectedForm !== expectedText.normalize('NFC') && (
        <PlainCardText text={expectedText} variant="secondary" isCentered />
      )}
    </View>
  );
}

type Props = { question: Question; typedText: string; verdict: Verdict };

/** Shows the answer above what the user typed, with the differing letters marked. */
export function TypedFeedbackCard({ question, typedText, verdict }: Props): ReactNode {
  const { t } = useTranslation();
  const { expectedText } = question;
  const isMiss = verdict === 'incorrect';
  const isSkipped = typedText.trim() === '';
  const isCompared = verdict !== 'correct' && !isSkipped;
  const diff = isCompared ? diffAnswer(typedText, expectedText) : null;
  const verdictKey = verdict === 'nearMatch' && diff?.isAccentOnly ? 'accent' : verdict;
  const message = t(`adaptive.feedback.${isSkipped ? 'skipped' : verdictKey}`);
  useAnnouncement(
    t('adaptive.feedback.announcement', { message, answer: getSpokenText(expectedText) }),
  );

  return (
    <AnswerCard question={question}>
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
      <View style={styles.verdict}>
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
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xxs },
  verdict: { alignItems: 'center' },
});
