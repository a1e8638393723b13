import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { colors, spacing } from '@/constants/theme';
import type { SkippedLine } from '@/lib/import/types';
import { MAX_BACK_LENGTH, MAX_FRONT_LENGTH } from '@/lib/limits';

const MAX_STATIC_LINE_COUNT = 5;
/** A line can be megabytes long, and a native text view lays out even the part that it hides. */
const MAX_RENDERED_LENGTH = 300;

type Props = {
  lines: SkippedLine[];
  /** The first of `lines` is the title of the notes. */
  hasTitle: boolean;
  onClose: () => void;
};

type RowProps = SkippedLine & { isTitle: boolean };

function SkippedLineRow({ lineNumber, text, reason, isTitle }: RowProps): ReactNode {
  const { t } = useTranslation();
  const reasonText = t(`importNotes.skipped.reasons.${isTitle ? 'title' : reason}`, {
    maxFrontLength: MAX_FRONT_LENGTH,
    maxBackLength: MAX_BACK_LENGTH,
  });
  return (
    <View style={styles.row}>
      <Text numberOfLines={2}>{text.slice(0, MAX_RENDERED_LENGTH)}</Text>
      <Text variant="footnote" color={colors.warning}>
        {t('importNotes.skipped.line', { lineNumber, reason: reasonText })}
      </Text>
    </View>
  );
}

export function SkippedLinesSheet({ lines, hasTitle, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isLong = lines.length > MAX_STATIC_LINE_COUNT;

  return (
    <Sheet
      title={t('importNotes.skipped.count', { count: lines.length })}
      hasVirtualList={isLong}
      onClose={onClose}
    >
      <FlatList
        data={lines}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
        scrollEnabled={isLong}
        tabIndex={0}
        windowSize={5}
        renderItem={({ item, index }) => (
          <RowSurface isFirst={index === 0} isLast={index === lines.length - 1}>
            <SkippedLineRow {...item} isTitle={hasTitle && index === 0} />
          </RowSurface>
        )}
      />
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
