import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons, type IconSymbol } from '@/constants/icons';
import { applyOpacity, colors, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

/** Leaves room for the buttons when a notice is in the footer of a small phone. */
const MAX_FONT_SCALE = 1.5;

const TONE_COLORS = {
  info: colors.textSecondary,
  warning: colors.warning,
  error: colors.dangerText,
};

type Props = {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_COLORS;
  symbol?: IconSymbol;
  action?: { label: string; onPress: () => void };
};

/** An inline message that stays until its cause is resolved. */
export function Notice({ message, title, tone = 'info', symbol, action }: Props): ReactNode {
  const color = TONE_COLORS[tone];
  useAnnouncement(tone === 'info' ? undefined : message);

  return (
    <BlurSurface
      isPadded
      style={[styles.notice, tone !== 'info' && { borderColor: applyOpacity(color, 0.4) }]}
    >
      <Icon symbol={symbol ?? icons[tone]} color={color} />
      <View style={styles.content}>
        {title && (
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
        )}
        <Text
          role={tone === 'info' ? undefined : 'alert'}
          variant="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color={title ? undefined : colors.text}
        >
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <Chip {...action} />
          </View>
        )}
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row' },
  content: { flex: 1, gap: spacing.xs },
  action: { flexDirection: 'row', marginBottom: -spacing.xs },
});
