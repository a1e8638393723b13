import type { AudioService } from './audio-service';

// SKELETON
export function createExpoAudioService(): AudioService {
  return { playCue: () => {} };
}
