import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { spacing } from '@/constants/theme';

type Props = { title: string; children: ReactNode };

export function StatsSection({ title, children }: Props): ReactNode {
  return (
    <View>
      <SectionCaption title={title} />
      <View style={styles.panels}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ panels: { gap: spacing.md } });
