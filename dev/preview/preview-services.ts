import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';

import { createCommonServices } from '@/services/create-common-services';
import type { Services } from '@/services/services';

import { createSqlJsScratchDatabases } from '../sql-js-scratch-databases';
import { createPreviewBackupStorage } from './preview-backup-storage';
import { previewDatabaseFile } from './preview-database-file';
import { previewFiles } from './preview-files';
import { previewImagePicker } from './preview-image-picker';
import { createPreviewMediaStorage } from './preview-media-storage';
import { createPreviewNotifier } from './preview-notifier';
import { createPreviewSpeech } from './preview-speech';

export function createPreviewServices(): Omit<Services, 'billing'> {
  const commonServices = createCommonServices();
  return {
    ...commonServices,
    backupStorage: createPreviewBackupStorage(),
    databaseFile: previewDatabaseFile,
    device: {
      ...commonServices.device,
      openSystemSettings: async () => console.info('A phone opens its system settings here.'),
    },
    files: previewFiles,
    haptics: { play: () => {} },
    imagePicker: previewImagePicker,
    incomingShares: { subscribe: () => () => {} },
    mediaStorage: createPreviewMediaStorage(),
    notificationTaps: { subscribe: () => () => {} },
    notifier: createPreviewNotifier(),
    scratchDatabases: createSqlJsScratchDatabases(initSqlJs),
    speech: createPreviewSpeech(),
  };
}
