import { useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/content/Text';
import { colors, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { isSideEmpty } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';
import type { FaceContent } from '@/lib/study/card-faces';

import { CardPanel } from './card/CardPanel';
import { FittedSide } from './card/FittedSide';
import { MediaRevealArea } from './MediaRevealArea';
import { RevealArea } from './RevealArea';

const ANSWER_ANIMATION = FadeIn.duration(200);
/** How much of a long prompt stays visible above the answer after a reveal. */
const MAX_ANSWER_OFFSET = 140;

type FaceAction = { hint: string; isLongPress: boolean; onActivate: () => void };

type Props = Omit<ComponentProps<typeof CardPanel>, 'children' | 'contentKey' | 'scrollViewRef'> & {
  face: FaceContent;
  isAnswer: boolean;
  previousExcerpt?: string;
  /** What pressing the face does. */
  action?: FaceAction;
};

export function CardFace({
  face: { context, main, isMasked },
  isAnswer,
  previousExcerpt,
  action,
  ...panelProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useViewport();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasMedia = main.media.length > 0 || Boolean(context?.media.length);
  const faceStyle = [styles.face, isCompact && styles.compactFace, isTablet && styles.tabletFace];

  function scrollToAnswer({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - MAX_ANSWER_OFFSET) });
  }

  const mainSide = isSideEmpty(main) ? (
    <Text variant="secondary" isCentered>
      {t('study.card.noAnswer')}
    </Text>
  ) : (
    <FittedSide side={main} emphasis={isMasked ? 'firstLetters' : 'primary'} />
  );
  const content = (
    <View style={faceStyle}>
      {previousExcerpt ? (
        <View style={styles.excerpt}>
          <Text variant="label">{t('study.card.previousExcerpt')}</Text>
          <Text variant="secondary">{previousExcerpt}</Text>
        </View>
      ) : null}
      {context && <FittedSide side={context} emphasis="secondary" answerSide={main} />}
      {context && <View style={styles.divider} />}
      {isAnswer && context ? (
        <Animated.View entering={ANSWER_ANIMATION} onLayout={scrollToAnswer}>
          {mainSide}
        </Animated.View>
      ) : (
        mainSide
      )}
    </View>
  );

  function renderBody(): ReactNode {
    if (!action) return <View style={!hasMedia && styles.unhintedFace}>{content}</View>;
    const revealProps = { isLongPress: action.isLongPress, onReveal: action.onActivate };
    if (hasMedia) return <MediaRevealArea {...revealProps}>{content}</MediaRevealArea>;

    const label = [previousExcerpt, context?.text, main.text].filter(Boolean).join(', ');
    return (
      <RevealArea
        aria-label={getSpokenText(label)}
        accessibilityHint={action.hint}
        {...revealProps}
      >
        {content}
        <Text variant="footnote" isCentered style={styles.hint}>
          {action.hint}
        </Text>
      </RevealArea>
    );
  }

  return (
    <CardPanel contentKey={panelProps.card.id} scrollViewRef={scrollViewRef} {...panelProps}>
      {renderBody()}
    </CardPanel>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 132, justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.sm },
  compactFace: { minHeight: 96, gap: spacing.md },
  tabletFace: { minHeight: 240, gap: spacing.xxl },
  unhintedFace: { marginBottom: spacing.lg },
  excerpt: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.track,
  },
  divider: { height: 1, backgroundColor: colors.border },
  hint: { marginTop: spacing.xl },
});
