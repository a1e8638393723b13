import type { ReactNode } from 'react';

import { LinkSection } from '@/components/settings/LinkSection';
import { ModuleSection } from '@/components/settings/ModuleSection';
import { PlanSection } from '@/components/settings/PlanSection';
import { PreferenceSection } from '@/components/settings/PreferenceSection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { TopTabBar } from '@/components/ui/layout/TopTabBar';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen header={<TopTabBar activeTab="settings" />}>
      <ScrollContent>
        <ThemeSection />
        <DeferredContent>
          <ReminderSection />
          <ModuleSection />
          <PreferenceSection />
          <PlanSection />
          <LinkSection />
        </DeferredContent>
      </ScrollContent>
    </Screen>
  );
}
