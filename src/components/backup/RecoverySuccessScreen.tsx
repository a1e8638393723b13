import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';

type Props = { isLaunching: boolean; onLaunch: () => void };

export function RecoverySuccessScreen({ isLaunching, onLaunch }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button label={t('backup.recovered.action')} isLoading={isLaunching} onPress={onLaunch} />
      }
    >
      <ScrollContent>
        <EmptyState title={t('backup.restored')} message={t('backup.recovered.message')} />
      </ScrollContent>
    </Screen>
  );
}
