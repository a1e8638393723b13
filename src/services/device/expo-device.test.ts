import { AppState } from 'react-native';

import { expoDevice } from './expo-device';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

function recordForegroundChanges(appStates) {
  const listener = jest.fn();
  expoDevice.subscribeToForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  appStates.forEach((appState) => emitAppState(appState));
  return listener.mock.calls.flat();
}

test('converts a week that starts on Monday to the numbering of Date', () => {
  expect(expoDevice.getLocale().weekStartsOn).toBe(1);
});

test('reports each move between background and foreground once', () => {
  expect(recordForegroundChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('ignores the inactive state of a system prompt', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});
