import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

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
