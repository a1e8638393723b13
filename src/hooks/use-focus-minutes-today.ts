import { getDayCounts } from '@/db/day-activities';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import { useQuery, useTodayKey } from './use-query';

export function useFocusMinutesToday(): number {
  const { focusSec } = useQuery(getDayCounts, useTodayKey());
  return Math.floor((focusSec * SECOND_MS) / MINUTE_MS);
}
