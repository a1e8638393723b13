export function createFakeDevice() {
  const listeners = new Set();
  let isForeground = true;
  const device = {
    appVersion: '1.0.0',
    locale: { languageTag: 'en-US', weekStartsOn: 0, is24HourClock: false },
    keepAwakeTags: new Set(),
    getLocale: () => device.locale,
    hasLaunchLink: () => false,
    isForeground: () => isForeground,
    setForeground(isNowForeground) {
      isForeground = isNowForeground;
      listeners.forEach((listener) => listener(isForeground));
    },
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async setKeepAwake(tag, isEnabled) {
      if (isEnabled) device.keepAwakeTags.add(tag);
      else device.keepAwakeTags.delete(tag);
    },
    readClipboardText: jest.fn(async () => ''),
    openSystemSettings: jest.fn(async () => {}),
  };
  return device;
}
