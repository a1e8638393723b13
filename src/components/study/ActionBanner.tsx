import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/components/pro/ProBadge';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons, type IconSymbol } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useNameLineCount } from '@/hooks/library/use-name-line-count';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';

/** The padding and the arrow beside the labels. */
const RESERVED_WIDTH = 68;
const CIRCLE_WIDTH = sizes.touchTarget + spacing.md;

type Props = {
  symbol: IconSymbol;
  title: string;
  caption: string;
  /** Fills the banner with the accent color, as the main action of its screen. */
  isPrimary: boolean;
  isLocked?: boolean;
  onPress: () => void;
};

export function ActionBanner({
  symbol,
  title,
  caption,
  isPrimary,
  isLocked,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { isCompact, isLargeText } = useViewport();
  const rowStyle = [styles.row, isCompact && styles.compactRow];
  const titleLineCount = useNameLineCount(title, RESERVED_WIDTH + (isLargeText ? 0 : CIRCLE_WIDTH));

  const content = (
    <>
      {!isLargeText && (
        <View
          style={[styles.circle, { backgroundColor: isPrimary ? colors.onAccent : colors.fill }]}
        >
          <Icon symbol={symbol} size={24} color={accent} />
        </View>
      )}
      <View style={styles.labels}>
        <Text
          variant={isCompact ? 'button' : 'bodyStrong'}
          color={isPrimary ? colors.onAccent : undefined}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        <Text
          variant={isPrimary ? 'caption' : 'footnote'}
          color={isPrimary ? colors.onAccentSecondary : undefined}
        >
          {caption}
        </Text>
      </View>
    </>
  );

  return (
    <ScalePressable
      aria-label={[title, caption, isLocked && t('common.pro')].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      {isPrimary ? (
        <View
          style={[rowStyle, styles.filledRow, { backgroundColor: accent, borderColor: accent }]}
        >
          {content}
          <Icon symbol={icons.arrowRight} color={colors.onAccent} />
        </View>
      ) : (
        <BlurSurface style={rowStyle}>
          {content}
          {isLocked ? (
            <ProBadge />
          ) : (
            <Icon symbol={icons.chevronRight} size={13} color={colors.textSecondary} />
          )}
        </BlurSurface>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  compactRow: { gap: spacing.sm, padding: spacing.md },
  filledRow: { borderRadius: radii.panel, borderWidth: 1 },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  labels: { flex: 1, gap: spacing.xxs },
});
