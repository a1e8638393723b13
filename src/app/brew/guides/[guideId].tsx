import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GuideArticle } from '@/components/brew/guides/GuideArticle';
import { ProGuard } from '@/components/pro/ProGuard';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { findGuide } from '@/lib/brew/guides';

export default function BrewGuideRoute(): ReactNode {
  const guide = findGuide(String(useLocalSearchParams().guideId));
  if (!guide) return <NotFoundScreen />;

  return (
    <ProGuard reason="brew">
      <Screen header={<Header title={guide.title} fallbackHref="/brew/guides" />}>
        <GuideArticle guide={guide} />
      </Screen>
    </ProGuard>
  );
}
