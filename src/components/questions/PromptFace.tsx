import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedSide } from '@/components/study/card/FittedSide';
import { Text } from '@/components/ui/content/Text';
import { Divider } from '@/components/ui/lists/Divider';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { buildTextSide, type Question } from '@/lib/questions/question';

import { AnswerMedia } from './AnswerMedia';

type Props = {
  question: Question;
  /** Fills the blanks, and shows any media of the answer. */
  isAnswered?: boolean;
};

/** The content of a card that asks `question`. */
export function PromptFace({ question, isAnswered }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useViewport();
  const { card, prompt, answer, isAnswerInline } = question;
  const side = isAnswered && isAnswerInline ? answer : prompt;
  useAnnouncement(isAnswered ? undefined : getSpokenText(prompt.text), card.id);

  return (
    <View style={[styles.face, isCompact && styles.compactFace, isTablet && styles.tabletFace]}>
      <FittedSide side={side} />
      {isAnswered && <AnswerMedia question={question} />}
      {question.kind === 'trueFalse' && (
        <>
          <Divider />
          <View style={styles.proposal}>
            <Text variant="label" isCentered>
              {t('adaptive.question.proposal')}
            </Text>
            <FittedSide side={buildTextSide(question.proposal.text)} emphasis="secondary" />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 96, justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.md },
  compactFace: { minHeight: 0, gap: spacing.md, paddingBottom: 0 },
  tabletFace: { minHeight: 220, gap: spacing.xxl, paddingBottom: spacing.xxl },
  proposal: { gap: spacing.sm },
});
