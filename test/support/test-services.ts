import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeAudio } from '../fakes/audio.fake';
import { createFakeBackupStorage } from '../fakes/backup-storage.fake';
import { createFakeClock } from '../fakes/clock.fake';
import { createFakeDatabaseFile } from '../fakes/database-file.fake';
import { createFakeDevice } from '../fakes/device.fake';
import { createFakeFiles } from '../fakes/files.fake';
import { createFakeImagePicker } from '../fakes/image-picker.fake';
import { createFakeIncomingShares } from '../fakes/incoming-shares.fake';
import { createFakeMediaStorage } from '../fakes/media-storage.fake';
import { createFakeScratchDatabases } from '../fakes/scratch-databases.fake';
import { createFakeSpeech } from '../fakes/speech.fake';
import { createFakeNotificationTaps, createFakeNotifier } from '../notifier.fake';

function createFakeKeyValueStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

export function createTestServices({ now, isPro = false, databaseBytes } = {}) {
  const clock = createFakeClock(now);
  const backupStorage = createFakeBackupStorage();
  let idCount = 0;
  return {
    audio: createFakeAudio(clock),
    backupStorage,
    billing: createFakeBilling(clock, isPro),
    clock,
    databaseFile: createFakeDatabaseFile(databaseBytes, backupStorage),
    device: createFakeDevice(),
    files: createFakeFiles(),
    generateId: () => `id-${++idCount}`,
    haptics: { play: jest.fn() },
    imagePicker: createFakeImagePicker(),
    incomingShares: createFakeIncomingShares(),
    keyValueStorage: createFakeKeyValueStorage(),
    logError: jest.fn(),
    mediaStorage: createFakeMediaStorage(),
    notificationTaps: createFakeNotificationTaps(),
    notifier: createFakeNotifier(),
    scheduler: { yieldToInterface: jest.fn(async () => {}) },
    scratchDatabases: createFakeScratchDatabases(),
    speech: createFakeSpeech(),
  };
}
