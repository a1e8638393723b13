import { getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';

import { expoDevice } from './expo-device';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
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

test.each([
  [null, false],
  ['nuthatch://', false],
  ['exp://127.0.0.1:8081', false],
  ['nuthatch:///library', true],
  ['nuthatch://expo-sharing', true],
  ['content://downloads/7', true],
])('for the launch URL %s, hasLaunchLink returns %s', (launchUrl, expectedResult) => {
  getLinkingURL.mockReturnValue(launchUrl);

  expect(expoDevice.hasLaunchLink()).toBe(expectedResult);
});
