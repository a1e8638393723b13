import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { Greeting } from '@/components/home/Greeting';
import { ModuleGrid } from '@/components/home/ModuleGrid';
import { RunningBrewRows } from '@/components/home/RunningBrewRows';
import { RunningTimerRows } from '@/components/home/RunningTimerRows';
import { StudyBanners } from '@/components/home/StudyBanners';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { TopTabBar } from '@/components/ui/layout/TopTabBar';
import { useSetting } from '@/hooks/settings/use-settings';

export default function HomeScreen(): ReactNode {
  const enabledModules = useSetting('enabledModules');
  return (
    <Screen header={<TopTabBar activeTab="index" />} isSceneProminent isKeyboardAware={false}>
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
