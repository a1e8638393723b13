import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLinkingURL, openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { getIncomingUrlKind } from '@/services/incoming-shares/incoming-url';

import type { Device, DeviceLocale } from './device';

/** A link to a route: "nuthatch:///library". */
const URL_WITH_PATH = /^[\w+.-]+:\/\/[^/]*\/[^?#]/;

/** iOS reports `inactive` under a system prompt, while the app is still visible and running. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

function readLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  return {
    languageTag: getLocales()[0].languageTag,
    // expo-localization numbers weekdays from 1 (Sunday) to 7.
    weekStartsOn: ((calendar.firstWeekday ?? 1) - 1) as DeviceLocale['weekStartsOn'],
    is24HourClock: calendar.uses24hourClock ?? false,
  };
}

function hasLaunchLink(): boolean {
  const url = getLinkingURL();
  if (!url) return false;
  return getIncomingUrlKind(url) !== null || URL_WITH_PATH.test(url);
}

function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = isForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    const isNowForeground = state !== 'background';
    if (isNowForeground === wasForeground) return;
    wasForeground = isNowForeground;
    listener(isNowForeground);
  });
  return () => subscription.remove();
}

export function createExpoDevice(): Device {
  // Every row with a date needs the locale, which takes two native calls to read. The user must
  // leave the app to change it. This listener precedes those of `subscribeToForeground`.
  let cachedLocale: DeviceLocale | null = null;
  AppState.addEventListener('change', () => {
    cachedLocale = null;
  });

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLocale: () => (cachedLocale ??= readLocale()),
    hasLaunchLink,
    isForeground,
    subscribeToForeground,
    setKeepAwake: (tag, isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),
    readClipboardText: () => getStringAsync(),
    openSystemSettings: openSettings,
  };
}
