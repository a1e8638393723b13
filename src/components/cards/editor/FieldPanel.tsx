import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { FieldError } from '@/components/ui/inputs/FieldError';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { applyOpacity, colors, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

type Props = {
  caption: string;
  isActive: boolean;
  error: string | undefined;
  radius?: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The glass frame of one field of the editor, with its caption and its error. */
export function FieldPanel({
  caption,
  isActive,
  error,
  radius,
  style,
  children,
}: Props): ReactNode {
  const { accent } = useTheme();
  const borderColor = isActive ? applyOpacity(accent, 0.6) : colors.border;
  return (
    <View style={styles.field}>
      <BlurSurface
        radius={radius}
        style={[style, { borderColor: error ? colors.danger : borderColor }]}
      >
        <Text aria-hidden variant="label">
          {caption}
        </Text>
        {children}
      </BlurSurface>
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
