import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingTotalsPanel } from '@/components/pacer/ReadingTotalsPanel';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Grid } from '@/components/ui/layout/Grid';
import { listDayActivities } from '@/db/stats/stats';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getChartStartKey } from '@/lib/stats/periods';

import { ActivityCalendar } from './ActivityCalendar';
import { CardsChart } from './CardsChart';
import { FocusChart } from './FocusChart';
import { FocusLabelsPanel } from './FocusLabelsPanel';
import { HardestCardsPanel } from './HardestCardsPanel';
import { KnownCardsPanel } from './KnownCardsPanel';
import { ReadingChart } from './ReadingChart';
import { RecallPanel } from './RecallPanel';
import { StatsSection } from './StatsSection';
import { StreakPanel } from './StreakPanel';
import { TotalTiles } from './TotalTiles';

type Props = { firstDayKey: string; yieldMl: number };

export function StatsPanels({ firstDayKey, yieldMl }: Props): ReactNode {
  const { t } = useTranslation();
  const columnCount = useViewport().isTablet ? 2 : 1;
  const todayKey = useTodayKey();
  const dayActivities = useQuery(listDayActivities, getChartStartKey(todayKey), todayKey);

  return (
    <>
      <StreakPanel dayActivities={dayActivities} todayKey={todayKey} />
      <DeferredContent>
        <StatsSection title={t('stats.sections.study')}>
          <Grid columnCount={columnCount}>
            <CardsChart dayActivities={dayActivities} todayKey={todayKey} />
            <KnownCardsPanel todayKey={todayKey} />
          </Grid>
          <RecallPanel />
          <HardestCardsPanel />
        </StatsSection>
        <StatsSection title={t('stats.sections.timers')}>
          <ReadingTotalsPanel />
          <Grid columnCount={columnCount}>
            <ReadingChart dayActivities={dayActivities} todayKey={todayKey} />
            <FocusChart />
          </Grid>
          <FocusLabelsPanel />
        </StatsSection>
        <StatsSection title={t('stats.sections.totals')}>
          <TotalTiles yieldMl={yieldMl} />
        </StatsSection>
        <StatsSection title={t('stats.sections.calendar')}>
          <ActivityCalendar firstDayKey={firstDayKey} todayKey={todayKey} />
        </StatsSection>
      </DeferredContent>
    </>
  );
}
