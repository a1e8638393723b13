import { Fragment, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { PlainCardText } from '@/components/cards/PlainCardText';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { useScrollStyles } from '@/components/ui/layout/use-scroll-styles';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { radii, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { toggleItem } from '@/lib/collection/toggle-item';
import { getOptionLetter } from '@/lib/questions/parse-quiz';
import { isMultipleSelection, listCorrectIndexes, type Question } from '@/lib/questions/question';

import { OptionButton, type OptionState } from './OptionButton';
import { QuestionCard } from './QuestionCard';

const MAX_SHORT_OPTION_LENGTH = 60;
const TEXT_VARIANTS = {
  phone: { short: 'body', long: 'secondary' },
  tablet: { short: 'lead', long: 'body' },
} as const;
/** How much stays visible above the correct option when feedback scrolls to it. */
const CORRECT_OPTION_OFFSET = 120;

type Props = {
  question: Question;
  selectedIndexes: number[];
  /** `button` when choosing a single option submits it, and `radio` when it can be changed. */
  singleOptionRole: 'button' | 'radio';
  hasFeedback?: boolean;
  onChange: (selectedIndexes: number[]) => void;
};

/** The scrolling body of a `Screen` for a question with options. */
export function ChoiceQuestion({
  question,
  selectedIndexes,
  singleOptionRole,
  hasFeedback = false,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useViewport();
  const scrollStyles = useScrollStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const correctIndexes = listCorrectIndexes(question);
  const isMultiple = isMultipleSelection(question);
  const texts =
    'options' in question
      ? question.options.map(({ text }) => text)
      : [t('adaptive.question.true'), t('adaptive.question.false')];
  const hasLongOption = texts.some((text) => text.length > MAX_SHORT_OPTION_LENGTH);
  const textVariant =
    TEXT_VARIANTS[isTablet ? 'tablet' : 'phone'][hasLongOption ? 'long' : 'short'];

  useEffect(() => {
    if (!hasFeedback) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [question.card.id, hasFeedback]);

  function getOptionState(index: number): OptionState {
    if (!hasFeedback) return 'open';
    if (correctIndexes.includes(index)) return 'correct';
    return selectedIndexes.includes(index) ? 'incorrect' : 'dimmed';
  }

  function scrollToOption({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - CORRECT_OPTION_OFFSET),
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={[scrollStyles.viewport, styles.viewport]}
      contentContainerStyle={[scrollStyles.content, styles.content]}
    >
      <View style={styles.prompt}>
        <QuestionCard question={question} isAnswered={hasFeedback} />
      </View>
      {/* The count tells the user that further options may be outside the viewport. */}
      {(question.kind === 'quiz' || hasLongOption) && (
        <SectionCaption
          title={t('adaptive.question.selection', {
            correctCount: correctIndexes.length,
            optionCount: texts.length,
          })}
        />
      )}
      {texts.map((text, index) => (
        <Fragment key={index}>
          {hasFeedback && index === correctIndexes[0] && (
            <View onLayout={scrollToOption} style={styles.scrollAnchor} />
          )}
          <OptionButton
            text={text}
            letter={question.kind === 'quiz' ? getOptionLetter(index) : undefined}
            role={isMultiple ? 'checkbox' : singleOptionRole}
            state={getOptionState(index)}
            isSelected={selectedIndexes.includes(index)}
            textVariant={textVariant}
            onPress={() =>
              onChange(isMultiple ? [...toggleItem(new Set(selectedIndexes), index)] : [index])
            }
          />
        </Fragment>
      ))}
      {hasFeedback && question.explanation !== '' && (
        <BlurSurface isPadded radius={radii.control} style={styles.explanation}>
          <Text variant="label">{t('adaptive.question.explanation')}</Text>
          <PlainCardText text={question.explanation} variant="secondary" />
        </BlurSurface>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { marginTop: spacing.sm },
  content: { gap: spacing.sm, paddingBottom: 0 },
  prompt: { flexGrow: 1, justifyContent: 'center', marginBottom: spacing.xs },
  // The margin cancels the gap that the anchor adds.
  scrollAnchor: { marginBottom: -spacing.sm },
  explanation: { gap: spacing.xs },
});
