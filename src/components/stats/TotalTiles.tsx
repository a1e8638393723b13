import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Grid } from '@/components/ui/layout/Grid';
import { moduleIcons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { getTotalFocusSec } from '@/db/stats/stats';
import { useQuery } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';
import { convertMlToOunces } from '@/lib/brew/units';
import type { ModuleId } from '@/lib/settings/settings';

type TileProps = { moduleId: ModuleId; label: string; value: string };

function TotalTile({ moduleId, label, value }: TileProps): ReactNode {
  const { isCompact } = useViewport();
  return (
    <BlurSurface
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      isPadded
      style={styles.tile}
    >
      <Icon symbol={moduleIcons[moduleId]} color={moduleColors[moduleId]} />
      <Text variant={isCompact ? 'bodyStrong' : 'heading'} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </BlurSurface>
  );
}

type Props = { yieldMl: number };

/** All-time focus minutes and coffee ounces. */
export function TotalTiles({ yieldMl }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const focusSec = useQuery(getTotalFocusSec);
  return (
    <Grid columnCount={isLargeText ? 1 : 2}>
      <TotalTile
        moduleId="focus"
        label={t('stats.totals.focusLabel')}
        value={t('stats.totals.focusValue', { minutes: secondsToMinutes(focusSec) })}
      />
      <TotalTile
        moduleId="brew"
        label={t('stats.totals.coffeeLabel')}
        value={t('stats.totals.coffeeValue', { ounces: convertMlToOunces(yieldMl) })}
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0 },
  value: { marginTop: spacing.xs },
});
