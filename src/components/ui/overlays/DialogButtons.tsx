import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = { children: ReactNode };

/** Stacks the buttons of a `Dialog`. The last one is a text button, which has its own padding. */
export function DialogButtons({ children }: Props): ReactNode {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, marginBottom: -spacing.sm } });
