import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createExpoAudioService } from './audio/expo-audio-service';
import { createExpoDevice } from './device/expo-device';
import { expoHaptics } from './haptics/expo-haptics';
import { createScheduler } from './scheduler/scheduler';
import type { Services } from './services';

type CommonServices = Pick<
  Services,
  | 'audio'
  | 'clock'
  | 'device'
  | 'generateId'
  | 'haptics'
  | 'keyValueStorage'
  | 'logError'
  | 'scheduler'
>;

/** Creates the services that need no file system, notification centre or store. */
export function createCommonServices(): CommonServices {
  return {
    audio: createExpoAudioService(),
    clock: { now: () => Date.now() },
    device: createExpoDevice(),
    // A direct reference would evaluate expo-crypto at start-up.
    generateId: () => randomUUID(),
    haptics: expoHaptics,
    keyValueStorage: AsyncStorage,
    logError: console.warn,
    scheduler: createScheduler(),
  };
}
