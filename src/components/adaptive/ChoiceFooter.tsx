import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlainCardText } from '@/components/cards/PlainCardText';
import { Button } from '@/components/ui/buttons/Button';
import { sizes, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { isResponseEmpty, type Question } from '@/lib/questions/question';
import type { AdaptiveState } from '@/stores/adaptive/adaptive-state';

/** A longer label would not fit the two lines above the button. */
const MAX_SOURCE_LABEL_LENGTH = 36;

function describeFeedback(
  question: Question,
  { response, answerStatus }: AdaptiveState,
  t: TFunction,
): string {
  if (answerStatus === null) return '';
  if (answerStatus === 'correct') {
    return t(
      question.kind === 'quiz' ? 'adaptive.feedback.recalled' : 'adaptive.feedback.recognized',
    );
  }
  const options = question.kind === 'choice' ? question.options : [];
  const label = options.find((_, index) => response.selectedIndexes.includes(index))?.sourceLabel;
  const isLabelShown = label && label.length <= MAX_SOURCE_LABEL_LENGTH && !label.includes('\n');
  return isLabelShown ? t('adaptive.feedback.confused', { label }) : t('adaptive.feedback.missed');
}

type Props = { question: Question; adaptive: AdaptiveState };

export function ChoiceFooter({ question, adaptive }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const { response, answerStatus, submitResponse, showNextQuestion } = adaptive;
  const isEmpty = isResponseEmpty(response);
  const message = describeFeedback(question, adaptive, t);
  // A small phone needs the height for the options until there is a message.
  const hasMessageArea = message !== '' || !isCompact;
  const answer = getSpokenText(question.expectedText);
  useAnnouncement(
    answerStatus === 'incorrect'
      ? t('adaptive.feedback.announcement', { message, answer })
      : message,
  );

  return (
    <>
      {hasMessageArea && (
        <View style={styles.message}>
          <PlainCardText
            text={message}
            variant="footnote"
            numberOfLines={3}
            maxFontSizeMultiplier={1.5}
            isCentered
          />
        </View>
      )}
      {answerStatus ? (
        <Button label={t('adaptive.continue')} onPress={showNextQuestion} />
      ) : (
        <Button
          label={t(isEmpty ? 'adaptive.skip' : 'adaptive.check')}
          variant={isEmpty ? 'text' : 'primary'}
          onPress={submitResponse}
          style={styles.submit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The heights are reserved, so that the options do not move when feedback appears.
  submit: { minHeight: sizes.buttonHeight },
  message: {
    minHeight: 2 * textVariants.footnote.lineHeight,
    justifyContent: 'center',
    marginVertical: -spacing.xs,
  },
});
