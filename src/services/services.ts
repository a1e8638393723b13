import type { AudioService } from './audio/audio-service';
import type { BackupStorage } from './backup-storage/backup-storage';
import type { Billing } from './billing/billing';
import type { DatabaseFile } from './database/database-file';
import type { Device } from './device/device';
import type { Files } from './files/files';
import type { Haptics } from './haptics/haptics';
import type { ImagePicker } from './image-picker/image-picker';
import type { IncomingShares } from './incoming-shares/incoming-shares';
import type { MediaStorage } from './media/media-storage';
import type { NotificationTaps, Notifier } from './notifications/notifier';
import type { Scheduler } from './scheduler/scheduler';
import type { ScratchDatabases } from './scratch-database/scratch-databases';
import type { Speech } from './speech/speech';

/** Every device capability that the app uses. Each entry point injects its own implementations. */
export type Services = {
  audio: AudioService;
  backupStorage: BackupStorage;
  billing: Billing;
  clock: { now: () => number };
  databaseFile: DatabaseFile;
  device: Device;
  files: Files;
  generateId: () => string;
  haptics: Haptics;
  imagePicker: ImagePicker;
  incomingShares: IncomingShares;
  keyValueStorage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
  };
  /** Records an error that the app has handled. Nothing leaves the device. */
  logError: (error: unknown) => void;
  mediaStorage: MediaStorage;
  notificationTaps: NotificationTaps;
  notifier: Notifier;
  scheduler: Scheduler;
  scratchDatabases: ScratchDatabases;
  speech: Speech;
};
