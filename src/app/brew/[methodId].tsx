import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CalculatorScreen } from '@/components/brew/calculator/CalculatorScreen';
import { ProGuard } from '@/components/pro/ProGuard';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findBrewLog } from '@/db/brew/brew-logs';
import { useQuery } from '@/hooks/runtime/use-query';
import { findBrewMethod } from '@/lib/brew/methods';
import { inferCalculatorInput } from '@/lib/brew/recipe';

/** The optional `logId` parameter names a brew to repeat. */
export default function BrewCalculatorRoute(): ReactNode {
  const { methodId, logId = '' } = useLocalSearchParams();
  const method = findBrewMethod(String(methodId));
  const log = useQuery(findBrewLog, String(logId));
  if (!method) return <NotFoundScreen />;

  const repeatedInput =
    log?.methodId === method.id ? inferCalculatorInput(method.id, log) : undefined;
  return (
    <ProGuard reason="brew">
      <CalculatorScreen
        key={`${method.id}/${logId}`}
        method={method}
        repeatedInput={repeatedInput}
      />
    </ProGuard>
  );
}
