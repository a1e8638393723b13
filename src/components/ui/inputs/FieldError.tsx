import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

type Props = { message: string };

export function FieldError({ message }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon symbol={icons.error} size={18} color={colors.dangerText} />
      <Text role="alert" variant="caption" color={colors.dangerText} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, marginHorizontal: spacing.xs },
  message: { flexShrink: 1 },
});
