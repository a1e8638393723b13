import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { sizes, spacing } from '@/constants/theme';

type Props = {
  title: string;
  /** The chips on the right. */
  children: ReactNode;
};

export function ListHeading({ title, children }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1, marginLeft: spacing.xs },
});
