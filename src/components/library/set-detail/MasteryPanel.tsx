import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MasteryRing } from '@/components/study/mastery/MasteryRing';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, masteryColors, radii, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getKnownPercent, type MasteryCounts, type MasteryLevel } from '@/lib/study/mastery';

const LEGEND_LEVELS: MasteryLevel[] = ['known', 'learning', 'new'];

type Props = { counts: MasteryCounts };

export function MasteryPanel({ counts }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const percent = getKnownPercent(counts);
  const legend = LEGEND_LEVELS.map((level) => ({
    level,
    name: t(`setDetail.filters.${level}`),
    value: t('common.number', { value: counts[level] }),
  }));
  const label = [
    t('library.progress.known', { percent }),
    ...legend.map(({ name, value }) => `${name}: ${value}`),
  ].join(', ');

  return (
    <BlurSurface
      accessible
      role="group"
      aria-label={label}
      style={[styles.panel, !isLargeText && styles.widePanel]}
    >
      <MasteryRing counts={counts} diameter={84}>
        <Text variant="heading" maxFontSizeMultiplier={1} style={styles.percent}>
          {t('common.percent', { percent })}
        </Text>
      </MasteryRing>
      <View style={styles.legend}>
        {legend.map(({ level, name, value }) => (
          <View key={level} style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: masteryColors[level] }]} />
            <Text variant="secondary" color={colors.text} style={styles.name}>
              {name}
            </Text>
            <Text variant="button">{value}</Text>
          </View>
        ))}
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  widePanel: { flexDirection: 'row', alignItems: 'center' },
  percent: { fontSize: 20 },
  legend: { flexGrow: 1, gap: spacing.xxs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  name: { flex: 1 },
});
