import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findBrewLog } from '@/db/brew/brew-logs';
import type { BrewLog } from '@/db/schema/brew';
import { useRouteRecord } from '@/hooks/brew/use-route-record';

type Props = { renderLog: (log: BrewLog) => ReactNode };

/** Loads the route's `logId`. */
export function BrewLogLoader({ renderLog }: Props): ReactNode {
  const log = useRouteRecord(findBrewLog, String(useLocalSearchParams().logId));
  return log ? renderLog(log) : <NotFoundScreen />;
}
