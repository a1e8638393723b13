import { setAudioModeAsync, setIsAudioActiveAsync, type InterruptionMode } from 'expo-audio';
import { Platform } from 'react-native';

type AudioSession = {
  setInterruptionMode: (interruptionMode: InterruptionMode) => Promise<void>;
  /** Lets the apps that this session interrupted resume. Call it when no player is left. */
  deactivate: () => Promise<void>;
};

export function createAudioSession(): AudioSession {
  let currentMode: InterruptionMode | null = null;
  let hasInterruptedOthers = false;

  return {
    async setInterruptionMode(interruptionMode) {
      hasInterruptedOthers ||= interruptionMode === 'doNotMix';
      if (interruptionMode === currentMode) return;
      // iOS rejects `shouldPlayInBackground` unless `playsInSilentMode` is set.
      await setAudioModeAsync({
        interruptionMode,
        playsInSilentMode: true,
        shouldPlayInBackground: true,
      });
      currentMode = interruptionMode;
    },
    async deactivate() {
      // Android abandons its audio focus by itself, and there this call would disable `play`.
      // A mixing session stays active, because deactivation also cuts off speech synthesis.
      if (Platform.OS !== 'ios' || !hasInterruptedOthers) return;
      hasInterruptedOthers = false;
      await setIsAudioActiveAsync(false).catch(console.warn);
    },
  };
}
