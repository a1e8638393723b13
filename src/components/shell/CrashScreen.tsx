import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { useDatabaseCheck } from '@/hooks/runtime/use-database-check';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useDatabaseCheck(true);
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={retry} />}>
      <ScrollContent>
        <EmptyState title={t('common.crash.title')} message={t('common.crash.message')} />
      </ScrollContent>
    </Screen>
  );
}
