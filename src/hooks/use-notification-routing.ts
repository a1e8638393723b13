import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from './use-runtime';

/** Opens the route of each tapped notification. */
export function useNotificationRouting(): void {
  const { notificationTaps } = useRuntime().services;
  useEffect(
    () => notificationTaps.subscribe((route) => router.navigate(route)),
    [notificationTaps],
  );
}
