import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { ListRow } from '@/components/ui/lists/ListRow';
import { colors, moduleColors, spacing } from '@/constants/theme';
import type { SetForecast } from '@/db/review/review-forecast';
import { useViewport } from '@/hooks/ui/use-viewport';

const BADGES = [
  { field: 'dueCount', color: moduleColors.study },
  { field: 'laterCount', color: colors.textSecondary },
  { field: 'newCount', color: moduleColors.pacer },
] as const;

type Props = { forecast: SetForecast };

export function SetForecastRow({ forecast }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const { id: setId, name, folderName } = forecast;
  const badges = BADGES.filter(({ field }) => forecast[field] > 0).map(({ field, color }) => ({
    label: t(`review.calendar.badges.${field}`, { count: forecast[field] }),
    color,
  }));
  const countsLabel = badges.map(({ label }) => label).join(', ');

  return (
    <ListRow
      aria-label={[name, folderName, countsLabel].join(', ')}
      title={name}
      subtitle={folderName}
      maxLineCount={2}
      value={isLargeText ? countsLabel : undefined}
      trailing={
        !isLargeText && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )
      }
      onPress={() => router.navigate({ pathname: '/sets/[setId]', params: { setId } })}
    />
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: spacing.xs } });
