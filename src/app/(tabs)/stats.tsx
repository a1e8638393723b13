import type { ReactNode } from 'react';

import { FocusChart } from '@/components/focus/stats/FocusChart';
import { FocusLabelsPanel } from '@/components/focus/stats/FocusLabelsPanel';
import { ReadingTotalsPanel } from '@/components/pacer/ReadingTotalsPanel';
import { ActivityCalendar } from '@/components/stats/ActivityCalendar';
import { CardsChart } from '@/components/stats/CardsChart';
import { FirstDayState } from '@/components/stats/FirstDayState';
import { ReadingChart } from '@/components/stats/ReadingChart';
import { RecallPanel } from '@/components/stats/RecallPanel';
import { StreakPanel } from '@/components/stats/StreakPanel';
import { TotalTiles } from '@/components/stats/TotalTiles';
import { Grid } from '@/components/ui/layout/Grid';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { TopTabBar } from '@/components/ui/layout/TopTabBar';
import { getBrewTotals, listDayActivities } from '@/db/stats/stats';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';
import { sumActivity } from '@/lib/stats/periods';

export default function StatsScreen(): ReactNode {
  const { isTablet } = useViewport();
  const todayKey = useTodayKey();
  const dayActivities = useQuery(listDayActivities);
  const brewTotals = useQuery(getBrewTotals);
  const [firstDayKey] = [dayActivities[0]?.date, brewTotals.firstDayKey].filter(Boolean).sort();

  return (
    <Screen header={<TopTabBar activeTab="stats" />}>
      <ScrollContent>
        {firstDayKey ? (
          <>
            <StreakPanel dayActivities={dayActivities} todayKey={todayKey} />
            <Grid columnCount={isTablet ? 2 : 1}>
              <CardsChart dayActivities={dayActivities} todayKey={todayKey} />
              <ReadingChart dayActivities={dayActivities} todayKey={todayKey} />
              <FocusChart />
            </Grid>
            <FocusLabelsPanel />
            <ReadingTotalsPanel />
            <TotalTiles
              focusSec={sumActivity(dayActivities, 'focusSec')}
              yieldMl={brewTotals.yieldMl}
            />
            <RecallPanel />
            <ActivityCalendar
              dayActivities={dayActivities}
              firstDayKey={firstDayKey}
              todayKey={todayKey}
            />
          </>
        ) : (
          <FirstDayState />
        )}
      </ScrollContent>
    </Screen>
  );
}
