import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/content/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useSetting } from '@/hooks/settings/use-settings';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { CardSides } from '@/lib/study/card-sides';

import { CardSection } from './CardSection';
import { RevealArea } from './RevealArea';

const ANSWER_ANIMATION = FadeIn.duration(200);
/** How much of a long prompt stays visible above the answer after a reveal. */
const MAX_ANSWER_OFFSET = 140;
const INDICATOR_INSETS = { top: radii.card, bottom: radii.card };

type Props = {
  sides: CardSides;
  isRevealed: boolean;
  onReveal: () => void;
  contextLabel?: string;
  previousExcerpt?: string;
};

/** The scrolling content of a card. The answer is not in the tree until `isRevealed`. */
export function CardFace({
  sides,
  isRevealed,
  onReveal,
  contextLabel,
  previousExcerpt,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useViewport();
  const { shouldHideAnswer } = useSetting('studyOptions');
  const scrollViewRef = useRef<ScrollView>(null);
  const { prompt, answer, firstLetters } = sides;
  const hint = t(
    `study.card.hints.${shouldHideAnswer ? 'longPress' : 'tap'}.${firstLetters === '' ? 'answer' : 'fullText'}`,
  );
  const faceStyle = [styles.face, isCompact && styles.compactFace, isTablet && styles.tabletFace];

  function scrollToAnswer({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - MAX_ANSWER_OFFSET) });
  }

  const promptContent = (
    <>
      <View style={styles.header}>
        {contextLabel !== undefined && (
          <Text variant="caption" numberOfLines={2}>
            {contextLabel}
          </Text>
        )}
      </View>
      {previousExcerpt ? (
        <View style={styles.excerpt}>
          <Text variant="label">{t('study.card.previousExcerpt')}</Text>
          <Text variant="secondary">{previousExcerpt}</Text>
        </View>
      ) : null}
      {prompt !== '' && <CardSection kind="prompt" text={prompt} />}
      {prompt !== '' && (isRevealed || firstLetters !== '') && <View style={styles.divider} />}
    </>
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      scrollIndicatorInsets={INDICATOR_INSETS}
      contentContainerStyle={styles.scrollContent}
    >
      {isRevealed ? (
        <View style={faceStyle}>
          {promptContent}
          <Animated.View entering={ANSWER_ANIMATION} onLayout={scrollToAnswer}>
            {answer === '' ? (
              <Text variant="secondary">{t('study.card.noAnswer')}</Text>
            ) : (
              <CardSection kind="answer" text={answer} />
            )}
          </Animated.View>
          <View style={styles.footer} />
        </View>
      ) : (
        <RevealArea
          aria-label={[contextLabel, previousExcerpt, prompt, firstLetters]
            .filter(Boolean)
            .join(', ')}
          accessibilityHint={hint}
          style={faceStyle}
          onReveal={onReveal}
        >
          {promptContent}
          {firstLetters !== '' && <CardSection kind="firstLetters" text={firstLetters} />}
          <View style={styles.footer}>
            <Text variant="caption" isCentered>
              {hint}
            </Text>
          </View>
        </RevealArea>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  face: { flexGrow: 1, padding: spacing.xxl, gap: spacing.xl },
  compactFace: { padding: spacing.xl, gap: spacing.md },
  tabletFace: { paddingHorizontal: 2 * spacing.xxl, gap: spacing.xxl },
  header: { flexGrow: 1 },
  excerpt: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.track,
  },
  divider: { height: 1, backgroundColor: colors.border },
  footer: { flexGrow: 1, justifyContent: 'flex-end', minHeight: spacing.xl },
});
