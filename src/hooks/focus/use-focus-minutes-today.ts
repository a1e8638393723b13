import { getDayCounts } from '@/db/stats/day-activities';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

export function useFocusMinutesToday(): number {
  const { focusSec } = useQuery(getDayCounts, useTodayKey());
  return Math.floor((focusSec * SECOND_MS) / MINUTE_MS);
}
