import { useState } from 'react';

import { useTodayKey } from '@/hooks/runtime/use-query';
import { getDayStart } from '@/lib/time/day-key';

const PAGE_SIZE = 15;

export type HistoryRange = {
  /** The day at the top of the list. */
  lastDayKey: string;
  /** The exclusive upper bound on the start of a listed session. */
  endTime: number;
  limit: number;
  selectDay: (dayKey: string) => void;
  loadMore: (loadedCount: number) => void;
};

/** Pages a session history backwards from a chosen day. */
export function useHistoryRange(): HistoryRange {
  const todayKey = useTodayKey();
  const [pastDayKey, setPastDayKey] = useState<string | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);

  return {
    lastDayKey: pastDayKey ?? todayKey,
    // Today has no bound, so that a session saved under a wrong future date can be deleted.
    endTime: pastDayKey ? getDayStart(pastDayKey, 1) : Number.MAX_SAFE_INTEGER,
    limit,
    selectDay(dayKey) {
      setPastDayKey(dayKey < todayKey ? dayKey : null);
      setLimit(PAGE_SIZE);
    },
    loadMore: (loadedCount) => setLimit(loadedCount + PAGE_SIZE),
  };
}
