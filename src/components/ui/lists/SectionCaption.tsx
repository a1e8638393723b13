import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { spacing } from '@/constants/theme';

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
