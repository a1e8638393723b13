import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

type Props = { title: string; detail?: string };

export function PanelHeading({ title, detail }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {detail && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
