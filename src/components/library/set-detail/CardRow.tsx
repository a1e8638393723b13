import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardPreviewLines } from '@/components/study/card/CardPreviewLines';
import { describeCard } from '@/components/study/card/describe-card';
import { StarButton } from '@/components/study/card/StarButton';
import { MasteryIcon } from '@/components/study/mastery/MasteryIcon';
import { Icon } from '@/components/ui/content/Icon';
import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { Row } from '@/components/ui/lists/Row';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { icons } from '@/constants/icons';
import { colors, sizes, spacing } from '@/constants/theme';
import type { ListedCard } from '@/db/set-detail/card-rows';

type Props = {
  card: ListedCard;
  setName: string;
  isFirst: boolean;
  isLast: boolean;
  /** `undefined` outside multi-select mode. */
  isSelected: boolean | undefined;
  onToggle: (cardId: string) => void;
};

function StatusIcon({ card }: Pick<Props, 'card'>): ReactNode {
  if (card.isSuspended) return <Icon symbol={icons.pauseCircle} color={colors.textTertiary} />;
  return <MasteryIcon masteryLevel={card.masteryLevel} />;
}

export const CardRow = memo(function CardRow({
  card,
  setName,
  isFirst,
  isLast,
  isSelected,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation();
  // A topic that repeats the title above the list tells no cards apart.
  const content = card.topic === setName ? { ...card, topic: '' } : card;
  const isSelecting = isSelected !== undefined;
  const status = t(`setDetail.filters.${card.isSuspended ? 'suspended' : card.masteryLevel}`);
  const toggleCard = (): void => onToggle(card.id);
  const openEditor = (): void =>
    router.navigate({ pathname: '/cards/[cardId]', params: { cardId: card.id } });

  return (
    <RowSurface isFirst={isFirst} isLast={isLast}>
      <Row
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={describeCard(content, status)}
        aria-checked={isSelected}
        onPress={isSelecting ? toggleCard : openEditor}
        onLongPress={toggleCard}
        style={styles.row}
      >
        {isSelecting ? <CheckIndicator isChecked={isSelected} /> : <StatusIcon card={card} />}
        <CardPreviewLines card={content} />
      </Row>
      <View style={styles.star}>
        <StarButton cardId={card.id} isStarred={card.isStarred} />
      </View>
    </RowSurface>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingRight: sizes.touchTarget + spacing.xs },
  star: { position: 'absolute', top: 0, right: spacing.xs, bottom: 0, justifyContent: 'center' },
});
