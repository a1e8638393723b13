import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { CheckIndicator } from '@/components/ui/inputs/CheckIndicator';
import { ListRow } from '@/components/ui/lists/ListRow';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { colors } from '@/constants/theme';
import type { PreviewCard } from '@/lib/import/draft/preview';

type Props = {
  card: PreviewCard;
  isFirst: boolean;
  isLast: boolean;
  isIncluded: boolean;
  isDuplicate: boolean;
  onToggle: (key: string) => void;
};

/** Memoized, so that a keystroke in the text box does not render the rows again. */
export const PreviewRow = memo(function PreviewRow({
  card,
  isFirst,
  isLast,
  isIncluded,
  isDuplicate,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation();
  const labelParts = [card.front, card.back, isDuplicate && t('importNotes.duplicates.label')];

  return (
    <RowSurface isFirst={isFirst} isLast={isLast}>
      <ListRow
        role="checkbox"
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-checked={isIncluded}
        title={card.front}
        subtitle={card.back}
        titleColor={isIncluded ? undefined : colors.textTertiary}
        maxLineCount={4}
        trailing={
          <>
            {isDuplicate && (
              <Badge label={t('importNotes.duplicates.badge')} color={colors.warning} />
            )}
            <CheckIndicator isChecked={isIncluded} />
          </>
        }
        hasChevron={false}
        onPress={() => onToggle(card.key)}
      />
    </RowSurface>
  );
});
