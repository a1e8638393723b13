import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CalculatorScreen } from '@/components/brew/calculator/CalculatorScreen';
import { ProGuard } from '@/components/pro/ProGuard';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findBean } from '@/db/brew/beans';
import { findBrewLog } from '@/db/brew/brew-logs';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { findBrewMethod } from '@/lib/brew/methods';
import { createSetupDraft } from '@/stores/brew/forms/setup-draft';

/** The optional parameter `logId` names a brew whose setup to repeat, and `beanId` a bean to use. */
export default function BrewCalculatorRoute(): ReactNode {
  const { methodId, logId = '', beanId = '' } = useLocalSearchParams();
  const unitSystem = useSetting('units');
  const method = findBrewMethod(String(methodId));
  const log = useQuery(findBrewLog, String(logId));
  const bean = useQuery(findBean, String(beanId));
  if (!method) return <NotFoundScreen />;

  return (
    <ProGuard reason="brew">
      <CalculatorScreen
        key={`${method.id}/${logId}/${beanId}`}
        methodId={method.id}
        initialSetup={log ? createSetupDraft(log, unitSystem) : { beanId: bean?.id }}
      />
    </ProGuard>
  );
}
