import type { AudioStatus } from 'expo-audio';

import type { LockScreenMetadata, PlaybackListener } from './audio-service';
import { createPlayerHandle, type ErrorListener } from './player-handle';
import { soundSources } from './sound-sources';

const STALL_TIMEOUT_MS = 10_000;

export type ClockPlayer = {
  play: () => void;
  pause: () => void;
  setMetadata: (metadata: LockScreenMetadata) => void;
  release: () => void;
};

/**
 * Loops silence and owns the lock-screen controls. Its native status events keep arriving while
 * Android has stopped JavaScript timers.
 */
export function createClockPlayer(onEvent: PlaybackListener, onError: ErrorListener): ClockPlayer {
  const { player, release } = createPlayerHandle(soundSources.silence, {
    onError,
    onStatus: handleStatus,
  });
  let state: 'paused' | 'starting' | 'playing' = 'paused';
  let shownMetadata: LockScreenMetadata | null = null;
  let stallTimeout: ReturnType<typeof setTimeout> | undefined;
  player.loop = true;

  function reportStall(): void {
    onError(new Error(`The clock player reported no progress for ${STALL_TIMEOUT_MS} ms`));
  }

  /** Restarts the stall timeout, which runs unless `nextState` is `paused`. */
  function setState(nextState: typeof state): void {
    state = nextState;
    clearTimeout(stallTimeout);
    if (state !== 'paused') stallTimeout = setTimeout(reportStall, STALL_TIMEOUT_MS);
  }

  function handleStatus({ timeControlStatus, currentTime }: AudioStatus): void {
    // A loop that is restarting can report `paused` at position 0.
    const isPaused = timeControlStatus === 'paused' && (currentTime > 0 || player.paused);
    if (isPaused && state === 'playing') {
      setState('paused');
      onEvent({ type: 'paused' });
    } else if (timeControlStatus === 'playing' && state !== 'paused') {
      setState('playing');
      onEvent({ type: 'tick' });
    } else if (timeControlStatus === 'playing' && !player.paused) {
      // `player.paused` excludes a status that was queued before `pause`. `state` stays `paused`,
      // so that the `play` that follows requests Android's audio focus.
      onEvent({ type: 'resumed' });
    }
  }

  return {
    play() {
      if (state !== 'paused') return;
      setState('starting');
      player.play();
    },
    pause() {
      if (state === 'paused') return;
      setState('paused');
      player.pause();
    },
    setMetadata(metadata) {
      if (shownMetadata === null) {
        // iOS adds another set of command handlers on each activation.
        player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
      } else if (
        metadata.title !== shownMetadata.title ||
        metadata.artist !== shownMetadata.artist
      ) {
        player.updateLockScreenMetadata(metadata);
      }
      shownMetadata = metadata;
    },
    release() {
      clearTimeout(stallTimeout);
      release();
    },
  };
}
