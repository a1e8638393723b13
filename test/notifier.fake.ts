/** Records scheduled notifications. `promptResult` is the user's answer to the system prompt. */
export function createFakeNotifier() {
  const notifier = {
    status: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    scheduled: [],
    async requestPermission() {
      if (notifier.status === 'undetermined') {
        notifier.promptCount += 1;
        notifier.status = notifier.promptResult;
      }
      return notifier.status;
    },
    permissionStatus: async () => notifier.status,
    async scheduleDaily(time, message) {
      notifier.scheduled.push({ time, message });
    },
    async scheduleAt(date, message) {
      notifier.scheduled.push({ date, message });
    },
    async cancelAll() {
      notifier.scheduled = [];
    },
  };
  return notifier;
}

export function createFakeNotificationTaps() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitTap: (route) => listeners.forEach((listener) => listener(route)),
  };
}
