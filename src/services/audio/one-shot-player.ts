import type { AudioSource } from 'expo-audio';

import type { ClipResult } from './audio-service';
import { createPlayerHandle, type PlayerHandle } from './player-handle';

export type OneShotPlayer = {
  /** Does nothing after `stop` or `fail`. */
  start: () => void;
  stop: () => void;
  fail: (error: unknown) => void;
};

/** Plays `source` once, then releases its native player. `onEnd` is called exactly once. */
export function createOneShotPlayer(
  source: AudioSource,
  onEnd: (result: ClipResult) => void,
): OneShotPlayer {
  let handle: PlayerHandle | null = null;
  let hasEnded = false;

  function endPlayback(result: ClipResult): void {
    if (hasEnded) return;
    hasEnded = true;
    handle?.release();
    onEnd(result);
  }

  function stopPlayback(): void {
    endPlayback({ type: 'ended' });
  }

  function failPlayback(error: unknown): void {
    endPlayback({ type: 'failed', error });
  }

  function startPlayback(): void {
    if (hasEnded) return;
    try {
      handle = createPlayerHandle(source, {
        onError: failPlayback,
        onPause: stopPlayback,
        onStatus({ didJustFinish }) {
          if (didJustFinish) stopPlayback();
        },
      });
      handle.player.play();
    } catch (error) {
      failPlayback(error);
    }
  }

  return { start: startPlayback, stop: stopPlayback, fail: failPlayback };
}
