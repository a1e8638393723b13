import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from 'expo-speech';

import { selectVoice, type Voice } from '@/lib/study/select-voice';

import type { Speech, SpeechResult } from './speech';

/** The list is not cached, because the user can install a voice while the app runs. */
function listDeviceVoices(): Promise<Voice[]> {
  // Android rejects when the device has no speech engine.
  return getAvailableVoicesAsync().catch(() => []);
}

function speakWithVoice(text: string, voice: Voice): Promise<SpeechResult> {
  return new Promise((resolve) => {
    speak(text.slice(0, maxSpeechInputLength), {
      // Given only `language`, Android silently falls back to the default voice.
      voice: voice.identifier,
      // In its own iOS audio session, speech is independent of the timers' audio mode.
      useApplicationAudioSession: false,
      onDone: () => resolve('finished'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    });
  });
}

export function createExpoSpeech(listVoices: () => Promise<Voice[]> = listDeviceVoices): Speech {
  let stopCount = 0;
  let isEngineStarted = false;

  function stopSpeaking(): void {
    stopCount += 1;
    // On Android any call starts the speech engine, which most sessions never need.
    if (isEngineStarted) void stop();
  }

  return {
    async filterSupportedLanguages(languageTags) {
      const voices = await listVoices();
      return languageTags.filter((languageTag) => selectVoice(voices, languageTag));
    },
    async speakText(text, languageTag) {
      stopSpeaking();
      isEngineStarted = true;
      const initialStopCount = stopCount;
      const voice = selectVoice(await listVoices(), languageTag);
      if (stopCount !== initialStopCount) return 'stopped';
      return voice ? speakWithVoice(text, voice) : 'missingVoice';
    },
    stopSpeaking,
  };
}
