import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrewLogList } from '@/components/brew/log/BrewLogList';
import { ProGuard } from '@/components/pro/ProGuard';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';

export default function BrewLogRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ProGuard reason="brew">
      <Screen header={<Header title={t('brew.log.title')} fallbackHref="/brew" />}>
        <BrewLogList />
      </Screen>
    </ProGuard>
  );
}
