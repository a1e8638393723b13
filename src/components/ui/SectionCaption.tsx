import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

type Props = { title: string };

export function SectionCaption({ title }: Props): ReactNode {
  return (
    <Text role="heading" variant="label" style={styles.caption}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { marginVertical: spacing.sm, marginHorizontal: spacing.xs },
});
