import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { CardPanel } from '@/components/study/card/CardPanel';
import { FittedSide } from '@/components/study/card/FittedSide';
import { Divider } from '@/components/ui/lists/Divider';
import { spacing } from '@/constants/theme';
import type { Question } from '@/lib/questions/question';

/** How much of a long prompt stays visible above the answer. */
const MAX_ANSWER_OFFSET = 100;

type Props = { question: Question; children: ReactNode };

/** Shows the prompt of `question`, with any blanks filled, above the comparison in `children`. */
export function AnswerCard({ question, children }: Props): ReactNode {
  const { card, prompt, answer, isAnswerInline } = question;
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToAnswer({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - MAX_ANSWER_OFFSET) });
  }

  return (
    <CardPanel card={card} spokenSide={answer} scrollViewRef={scrollViewRef}>
      <FittedSide
        side={isAnswerInline ? answer : prompt}
        emphasis="secondary"
        answerSide={answer}
      />
      <Divider />
      <View onLayout={scrollToAnswer} style={styles.comparison}>
        {children}
      </View>
    </CardPanel>
  );
}

const styles = StyleSheet.create({ comparison: { gap: spacing.lg, paddingVertical: spacing.xs } });
