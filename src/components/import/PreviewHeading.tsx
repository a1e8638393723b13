import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { icons } from '@/constants/icons';
import { colors, sizes, spacing } from '@/constants/theme';
import type { ImportPreview } from '@/hooks/use-import-preview';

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
    <View style={styles.heading}>
      <Text role="heading" variant="bodyStrong">
        {includedCount === count
          ? t('common.cardCount', { count })
          : t('importNotes.partialCount', { includedCount, count })}
      </Text>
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
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    marginLeft: spacing.xs,
  },
});
