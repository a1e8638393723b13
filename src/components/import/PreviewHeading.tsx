import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { ListHeading } from '@/components/ui/lists/ListHeading';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import type { ImportPreview } from '@/hooks/import/use-import-preview';

import { SkippedLinesSheet } from './SkippedLinesSheet';

type Props = { preview: ImportPreview };

/** Counts the cards and the skipped lines. */
export function PreviewHeading({
  preview: { cards, skippedLines, title, includedCount },
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = cards.length;
  if (count === 0 && skippedLines.length === 0) return null;

  return (
    <ListHeading
      title={
        includedCount === count
          ? t('common.cardCount', { count })
          : t('importNotes.partialCount', { includedCount, count })
      }
    >
      {skippedLines.length > 0 && (
        <Chip
          label={t('importNotes.skipped.count', { count: skippedLines.length })}
          symbol={icons.info}
          color={colors.warning}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SkippedLinesSheet
          lines={skippedLines}
          hasTitle={title !== null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ListHeading>
  );
}
