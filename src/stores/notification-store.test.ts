import { createNotificationStore } from './notification-store';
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
