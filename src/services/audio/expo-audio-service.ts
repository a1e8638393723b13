import { setAudioModeAsync, type InterruptionMode } from 'expo-audio';

import type { CueId } from '@/lib/ambience/catalog';

import { createAmbiencePlayers } from './ambience-players';
import type { AudioService, Playback, PlaybackEvent, PlaybackListener } from './audio-service';
import { createClockPlayer, type ClockPlayer } from './clock-player';
import { createPlayerHandle } from './player-handle';

/** Owns every player. It makes no native call until something has to play. */
export function createExpoAudioService(): AudioService {
  const listeners = new Set<PlaybackListener>();
  const ambiencePlayers = createAmbiencePlayers(handleError);
  let clockPlayer: ClockPlayer | null = null;
  let playback: Playback | null = null;
  let currentMode: InterruptionMode | null = null;
  let lastTask = Promise.resolve();

  function emitEvent(event: PlaybackEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  /** Runs tasks one at a time, so that no player starts before its audio mode is in effect. */
  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task).catch(handleError);
  }

  function releasePlayers(): void {
    ambiencePlayers.setMix({});
    clockPlayer?.release();
    clockPlayer = null;
  }

  function handleError(error: unknown): void {
    playback = null;
    releasePlayers();
    emitEvent({ type: 'failed', error });
  }

  async function setInterruptionMode(interruptionMode: InterruptionMode): Promise<void> {
    if (interruptionMode === currentMode) return;
    // iOS rejects `shouldPlayInBackground` unless `playsInSilentMode` is set.
    await setAudioModeAsync({
      interruptionMode,
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
    currentMode = interruptionMode;
  }

  async function applyPlayback(): Promise<void> {
    if (playback?.isPlaying) {
      await setInterruptionMode(playback.isExclusive ? 'doNotMix' : 'mixWithOthers');
    }
    if (playback === null) {
      releasePlayers();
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

  async function startCue(cueId: CueId): Promise<void> {
    if (!playback?.isPlaying) await setInterruptionMode('mixWithOthers');
    const { player, release } = createPlayerHandle(cueId, {
      onStatus({ didJustFinish }) {
        if (didJustFinish) release();
      },
      onError(error) {
        release();
        handleError(error);
      },
    });
    player.play();
  }

  return {
    playCue: (cueId) => enqueueTask(() => startCue(cueId)),
    setPlayback(nextPlayback) {
      playback = nextPlayback;
      enqueueTask(applyPlayback);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
