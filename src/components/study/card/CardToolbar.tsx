import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlainCardText } from '@/components/cards/PlainCardText';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { Card } from '@/db/schema/library';
import { isCardStarred } from '@/db/study/card-flags';
import { useQuery } from '@/hooks/runtime/use-query';
import type { CardSide } from '@/lib/cards/render-card';

import { SpeakerButton } from './SpeakerButton';
import { StarButton } from './StarButton';

type Props = {
  card: Pick<Card, 'id' | 'setId' | 'topic'>;
  /** Shown before the topic, such as the names of the folder and the set. */
  contextLabel?: string;
  /** The side that the speaker button reads. Omit it for a panel without that button. */
  spokenSide?: CardSide;
  /** Further buttons before the speaker. */
  actions?: ReactNode;
};

/** The top row of a card: its topic and its speaker, edit and star buttons. */
export function CardToolbar({ card, contextLabel, spokenSide, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const isStarred = useQuery(isCardStarred, card.id);

  return (
    <View style={styles.header}>
      <PlainCardText
        text={[contextLabel, card.topic].filter(Boolean).join(' · ')}
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.topic}
      />
      {actions}
      {spokenSide && spokenSide.text !== '' && (
        <SpeakerButton setId={card.setId} side={spokenSide} />
      )}
      <IconButton
        variant="muted"
        symbol={icons.edit}
        label={t('study.card.edit')}
        onPress={() =>
          router.navigate({ pathname: '/cards/[cardId]', params: { cardId: card.id } })
        }
      />
      <StarButton cardId={card.id} isStarred={isStarred} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  topic: { flex: 1, paddingVertical: spacing.sm },
});
