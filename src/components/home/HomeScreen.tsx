import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { TopTabBar } from '@/components/ui/layout/TopTabBar';
import { useSetting } from '@/hooks/settings/use-settings';

import { Greeting } from './Greeting';
import { ModuleGrid } from './ModuleGrid';
import { RunningBrewRows } from './RunningBrewRows';
import { RunningTimerRows } from './RunningTimerRows';
import { StudyBanners } from './StudyBanners';

export function HomeScreen(): ReactNode {
  const enabledModules = useSetting('enabledModules');
  return (
    <Screen header={<TopTabBar activeTab="index" />} isSceneProminent>
      <ScrollContent contentStyle={styles.content}>
        <Greeting />
        <BackupPrompt />
        <RunningTimerRows />
        <RunningBrewRows />
        {enabledModules.includes('study') && <StudyBanners />}
        <ModuleGrid enabledModules={enabledModules} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'flex-end' } });
