import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findBrewLog } from '@/db/brew/brew-logs';
import type { BrewLog } from '@/db/schema/brew';
import { useQuery } from '@/hooks/runtime/use-query';

type Props = { renderLog: (log: BrewLog) => ReactNode };

/** Loads the route's `logId`. A log that was just deleted stays visible while its screen closes. */
export function BrewLogLoader({ renderLog }: Props): ReactNode {
  const logId = String(useLocalSearchParams().logId);
  const storedLog = useQuery(findBrewLog, logId);
  const [initialLog] = useState(storedLog);
  const log = storedLog ?? initialLog;
  return log?.id === logId ? renderLog(log) : <NotFoundScreen />;
}
