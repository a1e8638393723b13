import {
  createAudioPlayer,
  type AudioPlayer,
  type AudioSource,
  type AudioStatus,
} from 'expo-audio';

const UPDATE_INTERVAL_MS = 500;

export type ErrorListener = (error: unknown) => void;

export type PlayerHandle = { player: AudioPlayer; release: () => void };

type Listeners = {
  onError: ErrorListener;
  onStatus?: (status: AudioStatus) => void;
  /** Called when a player that has been playing is paused. */
  onPause?: () => void;
};

/** Creates a paused native player for `source`. No listener is called after `release`. */
export function createPlayerHandle(
  source: AudioSource,
  { onError, onStatus, onPause }: Listeners,
): PlayerHandle {
  const player = createAudioPlayer(source, {
    updateInterval: UPDATE_INTERVAL_MS,
    // Otherwise iOS deactivates the session 100 ms after a pause, even under a cue that is loading.
    keepAudioSessionActive: true,
  });
  let hasStarted = false;

  function isPausedAfterStart({ timeControlStatus }: AudioStatus): boolean {
    // `player.paused` excludes a loop point, and a status that was queued during a suspension.
    return hasStarted && timeControlStatus === 'paused' && player.paused;
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    hasStarted ||= status.timeControlStatus === 'playing';
    if (status.error) {
      onError(new Error(`Playback of source ${JSON.stringify(source)} failed: ${status.error}`));
    } else if (onPause && isPausedAfterStart(status)) {
      onPause();
    } else {
      onStatus?.(status);
    }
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
