import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { radii, sizes, spacing } from '@/constants/theme';

type Props = { children: ReactNode };

/** The glass card inside which a passage scrolls. */
export function PassagePanel({ children }: Props): ReactNode {
  return (
    <BlurSurface radius={radii.card} style={styles.panel}>
      {children}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, marginHorizontal: sizes.screenMargin, marginTop: spacing.md },
});
