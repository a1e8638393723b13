import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import type { NotificationTaps } from './notifier';

function subscribeToTaps(listener: (route: string) => void): () => void {
  let lastTapKey: string | undefined;

  function deliverTap({ notification: { date, request } }: NotificationResponse): void {
    // The native module retains the last response, which the next subscriber would receive again.
    clearLastNotificationResponse();

    // The launch tap can arrive both as the last response and as an event. A daily notification
    // keeps its identifier, so the key includes the delivery date.
    const tapKey = `${request.identifier}:${date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;

    const route = request.content.data?.route;
    if (typeof route === 'string') listener(route);
  }

  const subscription = addNotificationResponseReceivedListener(deliverTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) deliverTap(launchResponse);
  return () => subscription.remove();
}

export const expoNotificationTaps: NotificationTaps = { subscribe: subscribeToTaps };
