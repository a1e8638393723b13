import type { ReactNode } from 'react';

import { FirstDayState } from '@/components/stats/FirstDayState';
import { StatsPanels } from '@/components/stats/StatsPanels';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { TopTabBar } from '@/components/ui/layout/TopTabBar';
import { findFirstActiveDayKey, getBrewTotals } from '@/db/stats/stats';
import { useQuery } from '@/hooks/runtime/use-query';

export default function StatsScreen(): ReactNode {
  const firstActiveDayKey = useQuery(findFirstActiveDayKey);
  const brewTotals = useQuery(getBrewTotals);
  const [firstDayKey] = [firstActiveDayKey, brewTotals.firstDayKey].filter(Boolean).sort();

  return (
    <Screen header={<TopTabBar activeTab="stats" />}>
      <ScrollContent>
        {firstDayKey ? (
          <StatsPanels firstDayKey={firstDayKey} yieldMl={brewTotals.yieldMl} />
        ) : (
          <FirstDayState />
        )}
      </ScrollContent>
    </Screen>
  );
}
