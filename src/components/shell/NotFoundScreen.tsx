import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';

/** Shown for an unknown route, and by a route whose parameter names a missing record. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('common.appName')} />}
      footer={<Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />}
    >
      <ScrollContent>
        <EmptyState title={t('common.notFound.title')} message={t('common.notFound.message')} />
      </ScrollContent>
    </Screen>
  );
}
