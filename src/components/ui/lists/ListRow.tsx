import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons, type IconSymbol } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

import { Row, type RowProps } from './Row';

export type ListRowProps = Omit<RowProps, 'style' | 'children'> & {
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
  hasChevron,
  ...rowProps
}: ListRowProps): ReactNode {
  const { isLargeText } = useViewport();
  const maxSubtitleLineCount = maxLineCount && isLargeText ? 2 * maxLineCount : maxLineCount;
  const isChevronShown = hasChevron ?? rowProps.onPress !== undefined;

  return (
    <Row aria-label={[title, subtitle, value].filter(Boolean).join(', ')} {...rowProps}>
      {leading}
      {symbol && <Icon symbol={symbol} color={symbolColor ?? titleColor} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {value && isLargeText ? <Text variant="secondary">{value}</Text> : null}
        {subtitle ? (
          <Text variant="footnote" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value && !isLargeText ? (
        <Text variant="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isChevronShown && (
        <Icon symbol={icons.chevronRight} size={13} color={colors.textSecondary} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '52%' },
});
