import type { AudioSource } from 'expo-audio';

import { createAmbiencePlayers } from './ambience-players';
import type {
  AudioService,
  ClipResult,
  Playback,
  PlaybackEvent,
  PlaybackListener,
} from './audio-service';
import { createAudioSession } from './audio-session';
import { createClockPlayer, type ClockPlayer } from './clock-player';
import { createOneShotPlayer } from './one-shot-player';
import { soundSources } from './sound-sources';

/** Owns every player. It makes no native call until something has to play. */
export function createExpoAudioService(): AudioService {
  const listeners = new Set<PlaybackListener>();
  const idleListeners = new Set<() => void>();
  const session = createAudioSession();
  const ambiencePlayers = createAmbiencePlayers(() => emitEvent({ type: 'paused' }), handleError);
  let clockPlayer: ClockPlayer | null = null;
  let playback: Playback | null = null;
  let oneShotCount = 0;
  let stopClip: (() => void) | null = null;
  let lastTask = Promise.resolve();

  function emitEvent(event: PlaybackEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  /** Runs tasks one at a time, so that no player starts before its audio mode is in effect. */
  function enqueueTask(task: () => Promise<void>, onError = handleError): void {
    lastTask = lastTask.then(task).catch(onError);
  }

  function setPlayback(nextPlayback: Playback | null): void {
    const hasStopped = playback?.isPlaying && !nextPlayback?.isPlaying;
    playback = nextPlayback;
    enqueueTask(applyPlayback);
    if (hasStopped) idleListeners.forEach((listener) => listener());
  }

  function releasePlayers(): void {
    const releasedPlayer = clockPlayer;
    clockPlayer = null;
    ambiencePlayers.setMix({});
    releasedPlayer?.release();
  }

  function handleError(error: unknown): void {
    setPlayback(null);
    releasePlayers();
    emitEvent({ type: 'failed', error });
  }

  async function deactivateUnusedSession(): Promise<void> {
    if (playback === null && clockPlayer === null && oneShotCount === 0) await session.deactivate();
  }

  async function applyPlayback(): Promise<void> {
    if (playback?.isPlaying) {
      await session.setInterruptionMode(playback.isExclusive ? 'doNotMix' : 'mixWithOthers');
    }
    if (playback === null) {
      releasePlayers();
      await deactivateUnusedSession();
    } else if (playback.isPlaying) {
      clockPlayer ??= createClockPlayer(emitEvent, handleError);
      clockPlayer.setMetadata(playback.metadata);
      clockPlayer.play();
      ambiencePlayers.setMix(playback.mix);
    } else {
      ambiencePlayers.setMix({});
      clockPlayer?.setMetadata(playback.metadata);
      clockPlayer?.pause();
    }
  }

  /** Returns the function that stops the sound. */
  function playOnce(source: AudioSource, onEnd: (result: ClipResult) => void): () => void {
    oneShotCount += 1;
    const player = createOneShotPlayer(source, (result) => {
      oneShotCount -= 1;
      enqueueTask(deactivateUnusedSession);
      onEnd(result);
    });
    enqueueTask(async () => {
      if (!playback?.isPlaying) await session.setInterruptionMode('mixWithOthers');
      player.start();
    }, player.fail);
    return player.stop;
  }

  return {
    playCue(cueId) {
      playOnce(soundSources[cueId], (result) => {
        if (result.type === 'failed') handleError(result.error);
      });
    },
    playClip(uri, onEnd) {
      stopClip?.();
      stopClip = playOnce({ uri }, onEnd);
      return stopClip;
    },
    setPlayback,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    subscribeToIdle(listener) {
      idleListeners.add(listener);
      return () => idleListeners.delete(listener);
    },
  };
}
