import type { Weekday } from '@/lib/time/units';

export type DeviceLocale = {
  languageTag: string;
  weekStartsOn: Weekday;
  is24HourClock: boolean;
};

export type Device = {
  appVersion: string;
  getLocale: () => DeviceLocale;
  /** Returns `true` if a share, a file or a link to a route launched the app. */
  hasLaunchLink: () => boolean;
  isForeground: () => boolean;
  /** Calls `listener` on each move between foreground and background. Returns the unsubscriber. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
  /** Prevents the screen timeout while any `tag` is enabled. */
  setKeepAwake: (tag: string, isEnabled: boolean) => Promise<void>;
  /** Resolves to an empty string when the clipboard has no text or the user denies access. */
  readClipboardText: () => Promise<string>;
  openSystemSettings: () => Promise<void>;
};
