import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LastBrewRow } from '@/components/brew/home/LastBrewRow';
import { MethodGrid } from '@/components/brew/home/MethodGrid';
import { SectionLinks } from '@/components/brew/home/SectionLinks';
import { RunningBrewRows } from '@/components/home/RunningBrewRows';
import { ProGuard } from '@/components/pro/ProGuard';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';

export default function BrewHomeRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ProGuard reason="brew">
      <Screen header={<Header title={t('common.modules.brew')} />}>
        <ScrollContent>
          <RunningBrewRows />
          <LastBrewRow />
          <SectionLinks />
          <DeferredContent>
            <MethodGrid />
          </DeferredContent>
        </ScrollContent>
      </Screen>
    </ProGuard>
  );
}
