import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { CardPanel } from '@/components/study/card/CardPanel';
import { FittedSide } from '@/components/study/card/FittedSide';
import { Divider } from '@/components/ui/lists/Divider';
import { spacing } from '@/constants/theme';
import type { Question } from '@/lib/questions/question';

import { PromptFace } from './PromptFace';

/** How much of a long prompt stays visible above the answer. */
const MAX_ANSWER_OFFSET = 100;

type Props = {
  question: Question;
  isAnswered?: boolean;
  /** Compares the user's answer with the card's, under the prompt with its blanks filled. */
  children?: ReactNode;
};

/** Shows `question` before and after its answer. The glass and the toolbar stay mounted. */
export function QuestionCard({ question, isAnswered = false, children }: Props): ReactNode {
  const { card, prompt, answer, isAnswerInline } = question;
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToAnswer({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - MAX_ANSWER_OFFSET) });
  }

  return (
    <CardPanel
      card={card}
      contentKey={`${card.id}/${children ? 'comparison' : 'prompt'}`}
      spokenSide={isAnswered ? answer : prompt}
      scrollViewRef={scrollViewRef}
    >
      {children ? (
        <>
          <FittedSide
            side={isAnswerInline ? answer : prompt}
            emphasis="secondary"
            answerSide={answer}
          />
          <Divider />
          <View onLayout={scrollToAnswer} style={styles.comparison}>
            {children}
          </View>
        </>
      ) : (
        <PromptFace question={question} isAnswered={isAnswered} />
      )}
    </CardPanel>
  );
}

const styles = StyleSheet.create({ comparison: { gap: spacing.lg, paddingVertical: spacing.xs } });
