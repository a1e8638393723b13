import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { spacing } from '@/constants/theme';

import { DividedRows } from './DividedRows';
import { SectionCaption } from './SectionCaption';

type Props = { title?: string; footnote?: string; children: ReactNode };

/** A glass group of rows with dividers, under an optional uppercase caption. */
export function ListSection({ title, footnote, children }: Props): ReactNode {
  return (
    <View>
      {title && <SectionCaption title={title} />}
      <BlurSurface>
        <View style={styles.rows}>
          <DividedRows>{children}</DividedRows>
        </View>
      </BlurSurface>
      {footnote && (
        <Text variant="footnote" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The surface clips the divider above the first row.
  rows: { marginTop: -1 },
  footnote: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
