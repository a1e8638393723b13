import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable, type PressableProps } from '@/components/ui/buttons/Pressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons, type IconSymbol } from '@/constants/icons';
import { colors, DISABLED_OPACITY, sizes, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

export type ListRowProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  title: string;
  subtitle?: string;
  value?: string;
  symbol?: IconSymbol;
  symbolColor?: string;
  titleColor?: string;
  /** Truncates the title and the subtitle. Set it for users' text. */
  maxLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to `true` for a row with `onPress`. */
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  symbol,
  symbolColor,
  titleColor,
  maxLineCount,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...pressableProps
}: ListRowProps): ReactNode {
  const { isLargeText } = useViewport();
  const maxSubtitleLineCount = maxLineCount && isLargeText ? 2 * maxLineCount : maxLineCount;
  const content = (
    <>
      {leading}
      {symbol && <Icon symbol={symbol} color={symbolColor ?? titleColor} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {value && isLargeText ? <Text variant="secondary">{value}</Text> : null}
      </View>
      {value && !isLargeText ? (
        <Text variant="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon symbol={icons.chevronRight} size={13} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.rowHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.fill },
  disabled: { opacity: DISABLED_OPACITY },
  labels: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '52%' },
});
