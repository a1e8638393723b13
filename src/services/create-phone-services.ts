import { createExpoBackupStorage } from './backup-storage/expo-backup-storage';
import { unavailableBilling } from './billing/unavailable-billing';
import { createCommonServices } from './create-common-services';
import { createExpoDatabaseFile } from './database/expo-database-file';
import { expoFiles } from './files/expo-files';
import { expoImagePicker } from './image-picker/expo-image-picker';
import { createExpoIncomingShares } from './incoming-shares/expo-incoming-shares';
import { expoMediaStorage } from './media/expo-media-storage';
import { expoNotificationTaps } from './notifications/expo-notification-taps';
import { createExpoNotifier } from './notifications/expo-notifier';
import { expoScratchDatabases } from './scratch-database/expo-scratch-databases';
import type { Services } from './services';
import { createExpoSpeech } from './speech/expo-speech';

export function createPhoneServices(): Services {
  return {
    ...createCommonServices(),
    backupStorage: createExpoBackupStorage(),
    billing: unavailableBilling,
    databaseFile: createExpoDatabaseFile(),
    files: expoFiles,
    imagePicker: expoImagePicker,
    incomingShares: createExpoIncomingShares(),
    mediaStorage: expoMediaStorage,
    notificationTaps: expoNotificationTaps,
    notifier: createExpoNotifier(),
    scratchDatabases: expoScratchDatabases,
    speech: createExpoSpeech(),
  };
}
