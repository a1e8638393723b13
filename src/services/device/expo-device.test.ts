import { getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { createExpoDevice } from './expo-device';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'de-DE' }]),
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

function recordForegroundChanges(appStates) {
  const listener = jest.fn();
  createExpoDevice().subscribeToForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  appStates.forEach((appState) => emitAppState(appState));
  return listener.mock.calls.flat();
}

test('converts a week that starts on Monday to the numbering of Date', () => {
  expect(createExpoDevice().getLocale().weekStartsOn).toBe(1);
});

test('reads the native locale once while the app stays active', () => {
  const device = createExpoDevice();

  device.getLocale();
  device.getLocale();

  expect(getLocales).toHaveBeenCalledTimes(1);
});

test('reads the locale again after a return to the foreground', () => {
  const device = createExpoDevice();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  device.getLocale();
  getLocales.mockReturnValueOnce([{ languageTag: 'en-GB' }]);

  emitAppState('active');

  expect(device.getLocale().languageTag).toBe('en-GB');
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

  expect(createExpoDevice().hasLaunchLink()).toBe(expectedResult);
});
