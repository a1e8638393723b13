import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { ListRow } from '@/components/ui/lists/ListRow';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import type { CardPreview } from '@/db/cards/cards';

type Props = CardPreview & {
  isFirst: boolean;
  isLast: boolean;
  /** `undefined` outside multi-select mode. */
  isSelected: boolean | undefined;
  onToggle: (cardId: string) => void;
};

export const CardRow = memo(function CardRow({
  id,
  front,
  back,
  isFirst,
  isLast,
  isSelected,
  onToggle,
}: Props): ReactNode {
  const isSelecting = isSelected !== undefined;
  const toggleCard = (): void => onToggle(id);
  const openEditor = (): void =>
    router.navigate({ pathname: '/cards/[cardId]', params: { cardId: id } });

  return (
    <RowSurface isFirst={isFirst} isLast={isLast}>
      <ListRow
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        title={front}
        subtitle={back}
        maxLineCount={2}
        leading={isSelecting && <CheckIndicator isChecked={isSelected} />}
        hasChevron={false}
        onPress={isSelecting ? toggleCard : openEditor}
        onLongPress={toggleCard}
      />
    </RowSurface>
  );
});
