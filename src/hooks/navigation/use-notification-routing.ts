import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';

function openRoute(route: string): void {
  // `navigate` alone would push a second Home over the open screens.
  if (route === '/' && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

/** Opens the route of each tapped notification. */
export function useNotificationRouting(): void {
  const { notificationTaps } = useRuntime().services;
  useEffect(() => notificationTaps.subscribe(openRoute), [notificationTaps]);
}
