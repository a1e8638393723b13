import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/content/Logo';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { radii, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

type Props = {
  title: string;
  message: string;
  /** A drawing or icon of at most 64 points. Defaults to the logo. */
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** A centered message for an empty, finished or failed screen. */
export function EmptyState({ title, message, illustration, children }: Props): ReactNode {
  const { isCompact, isLargeText } = useViewport();
  const diameter = isCompact || isLargeText ? 96 : 124;
  return (
    <View style={styles.container}>
      <BlurSurface
        radius={radii.pill}
        style={[styles.circle, { width: diameter, height: diameter }]}
      >
        {illustration ?? <Logo size={diameter * 0.64} />}
      </BlurSurface>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="secondary" isCentered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 320,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
    gap: spacing.sm,
  },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  actions: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 260,
    marginTop: spacing.lg,
    gap: spacing.sm,
  },
});
