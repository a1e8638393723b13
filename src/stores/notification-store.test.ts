import { createNotificationStore } from './notification-store';
import { flushPromises } from '../../test/support/test-runtime';
import { createTestServices } from '../../test/support/test-services';

const message = { title: 'Title', body: 'Body', route: '/' };
const dailyNotification = { kind: 'daily', time: '19:30', message };
const timerNotification = { kind: 'once', fireAt: 60_000, message };

function createTestStore(permissionStatus, pendingNotifications) {
  const services = createTestServices();
  services.notifier.status = permissionStatus;
  const store = createNotificationStore(services);
  store.getState().addSource(() => pendingNotifications);
  return { ...services, ...store.getState() };
}

test('schedules the notifications of every source', async () => {
  const { notifier, addSource, syncNotifications } = createTestStore('granted', [
    dailyNotification,
  ]);
  addSource(() => [timerNotification]);

  await syncNotifications();

  expect(notifier.scheduled).toEqual([
    { time: '19:30', message },
    { date: new Date(60_000), message },
  ]);
});

test('schedules no duplicate under concurrent synchronizations', async () => {
  const { notifier, syncNotifications } = createTestStore('granted', [dailyNotification]);

  await Promise.all([syncNotifications(), syncNotifications(), syncNotifications()]);

  expect(notifier.scheduled).toHaveLength(1);
});

test('schedules nothing without permission', async () => {
  const { notifier, syncNotifications } = createTestStore('denied', [dailyNotification]);

  await syncNotifications();

  expect(notifier.scheduled).toEqual([]);
});

test('schedules once the user grants permission', async () => {
  const { notifier, requestPermission } = createTestStore('undetermined', [dailyNotification]);

  await requestPermission();

  expect(notifier.scheduled).toHaveLength(1);
});

test('schedules the remaining notifications after one fails', async () => {
  const { notifier, syncNotifications } = createTestStore('granted', [
    timerNotification,
    dailyNotification,
  ]);
  jest.spyOn(notifier, 'scheduleAt').mockRejectedValue(new Error('scheduleAt failed'));

  await syncNotifications();

  expect(notifier.scheduled).toEqual([{ time: '19:30', message }]);
});

test('synchronizes again after a failed synchronization', async () => {
  const { notifier, syncNotifications } = createTestStore('granted', [dailyNotification]);
  jest.spyOn(notifier, 'cancelAll').mockRejectedValueOnce(new Error('cancelAll failed'));
  await syncNotifications();

  await syncNotifications();

  expect(notifier.scheduled).toHaveLength(1);
});

test('logs a failed permission request instead of rejecting', async () => {
  const { notifier, logError, requestPermission } = createTestStore('undetermined', []);
  jest.spyOn(notifier, 'requestPermission').mockRejectedValue(new Error('request failed'));

  await requestPermission();

  expect(logError).toHaveBeenCalledWith(new Error('request failed'));
});

describe('a timer cue', () => {
  /** Plays audio for `durationMs` under a timer that ends after 60 seconds. */
  async function playUnderTimer(durationMs, permissionStatus = 'granted') {
    const store = createTestStore(permissionStatus, []);
    const fireAt = store.clock.now() + 60_000;
    store.addSource(() => [{ kind: 'once', fireAt, message: { ...message, cueId: 'chime' } }]);
    await store.syncNotifications();
    store.audio.setPlayback({ isPlaying: true });
    store.audio.advancePlayback(durationMs);
    await flushPromises();
    return { ...store, fireAt };
  }

  function getCuePlayers({ notifier, shouldAppPlayCue, fireAt }) {
    return {
      app: shouldAppPlayCue(fireAt),
      notification: notifier.scheduled.some((notification) => notification.message.cueId),
    };
  }

  test('stays with its notification until 10 seconds before the end', async () => {
    const store = await playUnderTimer(49_000);

    expect(getCuePlayers(store)).toEqual({ app: false, notification: true });
  });

  test('moves to the app for the last 10 seconds of playback', async () => {
    const store = await playUnderTimer(55_000);

    expect(getCuePlayers(store)).toEqual({ app: true, notification: false });
  });

  test('returns to its notification when playback stops first', async () => {
    const store = await playUnderTimer(55_000);

    store.audio.setPlayback(null);
    await flushPromises();

    expect(getCuePlayers(store)).toEqual({ app: false, notification: true });
  });

  test('belongs to the app without permission', async () => {
    const store = await playUnderTimer(0, 'denied');

    expect(getCuePlayers(store)).toEqual({ app: true, notification: false });
  });
});
