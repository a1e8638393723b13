import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { renderScreenLayout } from '@/components/shell/screen-layout';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenLayout={renderScreenLayout}
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    />
  );
}
