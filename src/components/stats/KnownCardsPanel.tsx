import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import { PanelHeading } from '@/components/ui/content/PanelHeading';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { moduleColors, spacing } from '@/constants/theme';
import { getKnownHistory } from '@/db/stats/known-counts';
import { useQuery } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { parseDayKey } from '@/lib/time/day-key';

import { LineChart } from './LineChart';

const PERIODS = [
  { id: 'month', dayCount: 30, dateFormat: 'monthDay' },
  { id: 'year', dayCount: 365, dateFormat: 'date' },
] as const;

type Props = { todayKey: string };

export function KnownCardsPanel({ todayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>(PERIODS[0]);
  const history = useQuery(getKnownHistory, todayKey, period.dayCount);
  const { firstDayKey, knownCounts, hasEarlierDays } = history;
  const firstCount = knownCounts[0] ?? 0;
  const knownCount = knownCounts.at(-1) ?? 0;
  const direction = knownCount < firstCount ? 'decrease' : 'increase';
  const difference = Math.abs(knownCount - firstCount);
  const date = formatDate(parseDayKey(firstDayKey), period.dateFormat);
  const hasHistory = knownCounts.length > 1;

  return (
    <BlurSurface isPadded style={styles.panel}>
      <PanelHeading
        title={t('stats.known.title')}
        detail={difference > 0 ? t(`stats.known.${direction}`, { difference, date }) : undefined}
      />
      <Text variant="title">{t('common.number', { value: knownCount })}</Text>
      {hasHistory ? (
        <View
          accessible
          role="img"
          aria-label={t('stats.known.chart', { firstCount, date, knownCount })}
        >
          <LineChart
            values={knownCounts}
            color={moduleColors.study}
            startLabel={date}
            endLabel={t('stats.known.today')}
          />
        </View>
      ) : (
        <Text variant="footnote">{t('stats.known.empty')}</Text>
      )}
      {(hasEarlierDays || period.id === 'year') && (
        <ChipGroup label={t('stats.known.period')}>
          {PERIODS.map((option) => (
            <Chip
              key={option.id}
              label={t(`stats.known.periods.${option.id}`)}
              isSelected={option === period}
              onPress={() => setPeriod(option)}
            />
          ))}
        </ChipGroup>
      )}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1, gap: spacing.xs } });
