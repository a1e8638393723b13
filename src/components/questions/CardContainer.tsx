import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

type Props = { children: ReactNode };

/** Centers a `CardPanel` in the body of a `Screen`, where it shrinks above the keyboard. */
export function CardContainer({ children }: Props): ReactNode {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: sizes.screenMargin,
    marginTop: spacing.md,
  },
});
