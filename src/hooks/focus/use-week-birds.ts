import { listBirds, type FocusBird } from '@/db/focus/focus-birds';
import { useQuery } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { listWeekDayKeys } from '@/lib/stats/periods';

/** Returns the birds of the week that contains `dayKey`, oldest first, and that week's day keys. */
export function useWeekBirds(dayKey: string): { birds: FocusBird[]; dayKeys: string[] } {
  const dayKeys = listWeekDayKeys(dayKey, useLocale().weekStartsOn);
  const birds = useQuery(listBirds, dayKeys[0] ?? dayKey, dayKeys.at(-1) ?? dayKey);
  return { birds, dayKeys };
}
