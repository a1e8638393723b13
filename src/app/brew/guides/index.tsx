import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideTile } from '@/components/brew/guides/GuideTile';
import { ProGuard } from '@/components/pro/ProGuard';
import { Grid } from '@/components/ui/layout/Grid';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { useViewport } from '@/hooks/ui/use-viewport';
import { GUIDES } from '@/lib/brew/guides';

export default function BrewGuidesRoute(): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useViewport();
  return (
    <ProGuard reason="brew">
      <Screen header={<Header title={t('brew.guides.title')} fallbackHref="/brew" />}>
        <ScrollContent>
          <Grid columnCount={isTablet ? 2 : 1}>
            {GUIDES.map((guide) => (
              <GuideTile key={guide.id} guide={guide} />
            ))}
          </Grid>
        </ScrollContent>
      </Screen>
    </ProGuard>
  );
}
