import { describeSounds } from '@/i18n/describe-sounds';
import { i18n } from '@/i18n/i18n';
import {
  getMixerStatus,
  listChannelIds,
  type PausedStatus,
  type PlaybackStatus,
} from '@/lib/ambience/channels';
import { buildMix, listMixSounds, mergeMixes } from '@/lib/ambience/mix';
import type { SoundVolumes } from '@/lib/ambience/volumes';
import { getSessionProgress } from '@/lib/pacer/pacer-session';
import { getElapsedMs } from '@/lib/timer/stopwatch';
import type { LockScreenMetadata, Playback, PlaybackEvent } from '@/services/audio/audio-service';
import type { MixerStore } from '@/stores/ambience/mixer-store';
import type { SleepTimerStore } from '@/stores/ambience/sleep-timer-store';
import type { PacerStore } from '@/stores/pacer/pacer-state';

import type { CoreRuntime } from '../core-runtime';

type Stores = { mixerStore: MixerStore; pacerStore: PacerStore; sleepTimerStore: SleepTimerStore };

/** Derives the audio service's playback from the stores, and routes its events back to them. */
export function startPlaybackSync(
  core: CoreRuntime,
  { mixerStore, pacerStore, sleepTimerStore }: Stores,
): void {
  const { lifecycle, settingsStore, showToast } = core;
  const { audio, clock, logError } = core.services;

  function readMixerStatus(): PlaybackStatus {
    return getMixerStatus(mixerStore.getState().channels);
  }

  function isPlaying(): boolean {
    return pacerStore.getState().status === 'playing' || readMixerStatus() === 'playing';
  }

  /** The lock screen presents the pacer, unless the user paused it and left the mixer on. */
  function isPacerPresented(): boolean {
    const activeStatuses = ['playing', 'interrupted'];
    const { session, status } = pacerStore.getState();
    return (
      session !== null &&
      (activeStatuses.includes(status) || !activeStatuses.includes(readMixerStatus()))
    );
  }

  /** Merges the channels that have `status`, with the sleep timer's fade applied. */
  function mergeChannels(status: PlaybackStatus): SoundVolumes {
    const { channels } = mixerStore.getState();
    const { countdown, fadeGain } = sleepTimerStore.getState();
    const mixes = listChannelIds(channels, status).map((channelId) => {
      const { mix } = channels[channelId];
      return buildMix(
        listMixSounds(mix),
        mix,
        countdown?.channelIds.includes(channelId) ? fadeGain : 1,
      );
    });
    return mergeMixes(mixes);
  }

  function buildMetadata(): LockScreenMetadata {
    const { session } = pacerStore.getState();
    if (session && isPacerPresented()) {
      const { expectedPage } = getSessionProgress(
        session,
        getElapsedMs(session.stopwatch, clock.now()),
      );
      return {
        title: i18n.t('pacer.page', { page: expectedPage }),
        artist: i18n.t('common.modules.pacer'),
      };
    }
    const title = describeSounds(listMixSounds(mergeChannels(readMixerStatus())));
    return { title, artist: i18n.t('common.modules.ambience') };
  }

  function buildPlayback(): Playback | null {
    const hasPacerPlayed = !['stopped', 'restored'].includes(pacerStore.getState().status);
    if (!hasPacerPlayed && readMixerStatus() === 'stopped') return null;
    return {
      isPlaying: isPlaying(),
      isExclusive: !settingsStore.getState().settings.shouldMixWithOtherAudio,
      mix: mergeChannels('playing'),
      metadata: buildMetadata(),
    };
  }

  function pauseAll(status: PausedStatus): void {
    pacerStore.getState().pausePacer(status);
    mixerStore.getState().pauseMixer(status);
  }

  /** Resumes what the lock screen presents. */
  function resumePresented(): void {
    const { channels, resumeMixer } = mixerStore.getState();
    if (isPacerPresented()) pacerStore.getState().resumePacer();
    else resumeMixer(listChannelIds(channels, readMixerStatus()));
  }

  function handleEvent(event: PlaybackEvent): void {
    switch (event.type) {
      case 'tick':
        pacerStore.getState().handleTick();
        sleepTimerStore.getState().handleTick();
        break;
      case 'paused':
        pauseAll('interrupted');
        break;
      case 'resumed':
        resumePresented();
        break;
      case 'failed':
        logError(event.error);
        if (isPlaying()) pauseAll('failed');
        else showToast({ message: i18n.t('sounds.failure.toast'), tone: 'error' });
        break;
    }
  }

  for (const store of [mixerStore, pacerStore, sleepTimerStore, settingsStore]) {
    lifecycle.onDispose(store.subscribe(() => audio.setPlayback(buildPlayback())));
  }
  lifecycle.onDispose(audio.subscribe(handleEvent));
  lifecycle.onDispose(() => audio.setPlayback(null));
}
