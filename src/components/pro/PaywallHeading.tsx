import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/content/Logo';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

type Props = { title: string; message: string };

export function PaywallHeading({ title, message }: Props): ReactNode {
  const { isCompact } = useViewport();
  return (
    <View style={styles.heading}>
      {!isCompact && (
        <BlurSurface style={styles.logo}>
          <Logo size={56} />
        </BlurSurface>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="secondary" color={colors.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  logo: { alignSelf: 'flex-start', padding: spacing.sm, marginBottom: spacing.sm },
});
