export type DeviceLocale = {
  languageTag: string;
  /** 0 is Sunday, as in `Date.prototype.getDay`. */
  weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  is24HourClock: boolean;
};

export type Device = {
  appVersion: string;
  getLocale: () => DeviceLocale;
  isForeground: () => boolean;
  /** Calls `listener` on each move between foreground and background. Returns the unsubscriber. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
  /** Prevents the screen timeout while any `tag` is enabled. */
  setKeepAwake: (tag: string, isEnabled: boolean) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};
