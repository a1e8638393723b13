import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
import { findCard } from '@/db/cards/cards';
import type { Card } from '@/db/schema/library';
import { useQuery } from '@/hooks/runtime/use-query';
import type { CardSide } from '@/lib/cards/render-card';

import { CardActionButton } from './CardActionButton';
import { SpeakerButton } from './SpeakerButton';
import { StarButton } from './StarButton';

const INDICATOR_INSETS = { bottom: radii.card };

type Props = {
  card: Pick<Card, 'id' | 'setId' | 'topic'>;
  /** Shown before the topic, such as the names of the folder and the set. */
  contextLabel?: string;
  /** The side that the speaker button reads. Omit it for a panel without that button. */
  spokenSide?: CardSide;
  /** Further buttons before the speaker. */
  actions?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
};

/**
 * The glass of a card in any session, with its topic and its speaker, edit and star buttons. It is
 * as tall as `children`, which scroll when the parent is shorter.
 */
export function CardPanel({
  card,
  contextLabel,
  spokenSide,
  actions,
  scrollViewRef,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isStarred = useQuery(findCard, card.id)?.isStarred ?? false;

  return (
    <BlurSurface radius={radii.card} style={styles.panel}>
      <View style={styles.header}>
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.topic}>
          {[contextLabel, card.topic].filter(Boolean).join(' · ')}
        </Text>
        {actions}
        {spokenSide && spokenSide.text !== '' && (
          <SpeakerButton key={spokenSide.text} setId={card.setId} side={spokenSide} />
        )}
        <CardActionButton
          symbol={icons.edit}
          label={t('study.card.edit')}
          onPress={() =>
            router.navigate({ pathname: '/cards/[cardId]', params: { cardId: card.id } })
          }
        />
        <StarButton cardId={card.id} isStarred={isStarred} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        scrollIndicatorInsets={INDICATOR_INSETS}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  topic: { flex: 1 },
  body: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
