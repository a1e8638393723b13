import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import { soundSources, type SoundId } from './sound-sources';

const UPDATE_INTERVAL_MS = 500;

export type ErrorListener = (error: unknown) => void;

export type PlayerHandle = { player: AudioPlayer; release: () => void };

type Listeners = { onError: ErrorListener; onStatus?: (status: AudioStatus) => void };

/** Creates a paused native player for `soundId`. No listener is called after `release`. */
export function createPlayerHandle(
  soundId: SoundId,
  { onError, onStatus }: Listeners,
): PlayerHandle {
  const player = createAudioPlayer(soundSources[soundId], {
    updateInterval: UPDATE_INTERVAL_MS,
    // Otherwise iOS deactivates the session 100 ms after a pause, even under a cue that is loading.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError(new Error(`Playback of "${soundId}" failed: ${status.error}`));
    else onStatus?.(status);
  });

  return {
    player,
    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      // `remove` cancels automatic resumption after a call, and `release` frees the native player.
      player.remove();
      player.release();
    },
  };
}
