import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { moduleIcons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { getPagesPerHour, type Pace } from '@/lib/timer/pacer';

type Props = { pace: Pace | null };

/** Heads the setup when no book is selected. */
export function PacerIntro({ pace }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BlurSurface isPadded style={styles.panel}>
      <IconBadge symbol={moduleIcons.pacer} color={moduleColors.pacer} />
      <View style={styles.labels}>
        <Text variant="bodyStrong">
          {pace
            ? t('pacer.setup.pagesPerHour', { count: getPagesPerHour(pace) })
            : t('pacer.setup.title')}
        </Text>
        <Text variant="footnote">{t('pacer.setup.message')}</Text>
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1, gap: spacing.xxs },
});
