import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

export default function TabsLayout(): ReactNode {
  return <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />;
}
