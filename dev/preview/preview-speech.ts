import { createExpoSpeech } from '@/services/speech/expo-speech';
import type { Speech } from '@/services/speech/speech';

/** Lists the browser's voices directly: expo-speech never resolves in a browser that has none. */
export function createPreviewSpeech(): Speech {
  // The first call makes the browser load its voices.
  speechSynthesis.getVoices();
  return createExpoSpeech(async () =>
    speechSynthesis
      .getVoices()
      .filter((voice) => voice.localService)
      .map((voice) => ({ identifier: voice.voiceURI, language: voice.lang, quality: 'Default' })),
  );
}
