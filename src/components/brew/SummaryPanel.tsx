import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ListSection } from '@/components/ui/lists/ListSection';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

type Props = {
  renderDrawing: (size: number) => ReactNode;
  title: string;
  /** Empty lines are left out. */
  details: (string | null)[];
  /** A row under the summary. */
  children?: ReactNode;
};

/** A drawing beside a title and lines of detail. */
export function SummaryPanel({ renderDrawing, title, details, children }: Props): ReactNode {
  const { isCompact, isLargeText } = useViewport();
  return (
    <ListSection>
      <View style={[styles.summary, !isLargeText && styles.row]}>
        <View>{renderDrawing(isCompact ? 72 : 100)}</View>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant={isCompact ? 'footnote' : 'secondary'}>
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1, gap: spacing.xxs },
});
