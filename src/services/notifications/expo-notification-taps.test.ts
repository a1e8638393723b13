import { expoNotificationTaps } from './expo-notification-taps';

const mockEmitter = { lastResponse: null, listeners: new Set() };

jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: () => mockEmitter.lastResponse,
  clearLastNotificationResponse() {
    mockEmitter.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    mockEmitter.listeners.add(listener);
    return { remove: () => mockEmitter.listeners.delete(listener) };
  },
}));

/** Retains and emits a response, as the native module does. */
function emitResponse(data, date = 1) {
  const response = { notification: { date, request: { identifier: 'id-1', content: { data } } } };
  mockEmitter.lastResponse = response;
  mockEmitter.listeners.forEach((listener) => listener(response));
}

const tapListener = jest.fn();

beforeEach(() => {
  mockEmitter.lastResponse = null;
  mockEmitter.listeners.clear();
  tapListener.mockClear();
});

test('delivers the route of a tap', () => {
  expoNotificationTaps.subscribe(tapListener);

  emitResponse({ route: '/focus' });

  expect(tapListener.mock.calls).toEqual([['/focus']]);
});

test('delivers the launch tap to the first subscription only', () => {
  emitResponse({ route: '/focus' });

  const unsubscribe = expoNotificationTaps.subscribe(tapListener);
  unsubscribe();
  expoNotificationTaps.subscribe(tapListener);

  expect(tapListener.mock.calls).toEqual([['/focus']]);
});

test('delivers the launch tap once when it also arrives as an event', () => {
  emitResponse({ route: '/focus' });
  expoNotificationTaps.subscribe(tapListener);

  emitResponse({ route: '/focus' });

  expect(tapListener).toHaveBeenCalledTimes(1);
});

test('delivers a tap on each occurrence of a daily notification', () => {
  expoNotificationTaps.subscribe(tapListener);

  emitResponse({ route: '/' }, 1);
  emitResponse({ route: '/' }, 2);

  expect(tapListener).toHaveBeenCalledTimes(2);
});

test.each([undefined, {}, { route: 7 }])('ignores a tap with the data %j', (data) => {
  expoNotificationTaps.subscribe(tapListener);

  emitResponse(data);

  expect(tapListener).not.toHaveBeenCalled();
});

test('delivers nothing after unsubscribing', () => {
  const unsubscribe = expoNotificationTaps.subscribe(tapListener);

  unsubscribe();
  emitResponse({ route: '/focus' });

  expect(tapListener).not.toHaveBeenCalled();
});
