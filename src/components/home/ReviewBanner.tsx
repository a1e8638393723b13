import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/components/pro/ProBadge';
import { describeReviewStatus } from '@/components/review/describe-review-status';
import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { getReviewStatus } from '@/db/review/review-status';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { useTheme } from '@/hooks/ui/use-theme';

/** Opens the review of all sets. It takes the accent color only while cards are due. */
export function ReviewBanner(): ReactNode {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const requirePro = useRequirePro();
  const now = useNow();
  const status = useQuery(getReviewStatus, now, useIsPro());
  const title = t('review.allSetsTitle');
  const caption = describeReviewStatus(status, now, useLocale());
  const isDue = status.kind === 'due';
  const isLocked = status.kind === 'locked';

  const content = (
    <>
      <View style={[styles.circle, { backgroundColor: isDue ? colors.onAccent : colors.fill }]}>
        <Icon symbol={icons.bolt} size={24} color={accent} />
      </View>
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={isDue ? colors.onAccent : undefined}>
          {title}
        </Text>
        <Text
          variant={isDue ? 'caption' : 'footnote'}
          color={isDue ? colors.onAccentSecondary : undefined}
        >
          {caption}
        </Text>
      </View>
    </>
  );

  return (
    <ScalePressable
      aria-label={[title, caption, isLocked && t('common.pro')].filter(Boolean).join(', ')}
      onPress={() => requirePro('review', () => router.navigate('/review'))}
    >
      {isDue ? (
        <View
          style={[styles.row, styles.filledRow, { backgroundColor: accent, borderColor: accent }]}
        >
          {content}
          <Icon symbol={icons.arrowRight} color={colors.onAccent} />
        </View>
      ) : (
        <BlurSurface style={styles.row}>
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
