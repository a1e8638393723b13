import { describeSounds } from '@/i18n/describe-sounds';
import { i18n } from '@/i18n/i18n';
import { buildMix } from '@/lib/ambience/mix';
import { listSelectedSounds } from '@/lib/ambience/sound-selection';
import { getExpectedPage } from '@/lib/timer/pacer';
import type { LockScreenMetadata, Playback, PlaybackEvent } from '@/services/audio/audio-service';
import type { MixerStore } from '@/stores/ambience/mixer-store';
import type { SleepTimerStore } from '@/stores/ambience/sleep-timer-store';
import type { PacerStore } from '@/stores/pacer/pacer-store';

import type { PausedStatus } from './playback-status';
import type { CoreRuntime } from '../core-runtime';

type Stores = { mixerStore: MixerStore; pacerStore: PacerStore; sleepTimerStore: SleepTimerStore };

/** Derives the audio service's playback from the stores, and routes its events back to them. */
export function startPlaybackSync(
  core: CoreRuntime,
  { mixerStore, pacerStore, sleepTimerStore }: Stores,
): void {
  const { lifecycle, settingsStore, showToast } = core;
  const { audio, logError } = core.services;

  function isPlaying(): boolean {
    return pacerStore.getState().status === 'playing' || mixerStore.getState().status === 'playing';
  }

  /** The lock screen presents the pacer, unless the user paused it and left the mixer on. */
  function isPacerPresented(): boolean {
    const activeStatuses = ['playing', 'interrupted'];
    const { session, status } = pacerStore.getState();
    return (
      session !== null &&
      (activeStatuses.includes(status) || !activeStatuses.includes(mixerStore.getState().status))
    );
  }

  function buildMetadata(): LockScreenMetadata {
    const { session, cueCount } = pacerStore.getState();
    if (session && isPacerPresented()) {
      const title = i18n.t('pacer.page', { page: getExpectedPage(session, cueCount) });
      return { title, artist: i18n.t('common.modules.pacer') };
    }
    const title = describeSounds(listSelectedSounds(mixerStore.getState().selections));
    return { title, artist: i18n.t('common.modules.ambience') };
  }

  function buildPlayback(): Playback | null {
    const { status, selections, volumes } = mixerStore.getState();
    if (status === 'stopped' && pacerStore.getState().status === 'stopped') return null;
    const ambienceIds = status === 'playing' ? listSelectedSounds(selections) : [];
    return {
      isPlaying: isPlaying(),
      isExclusive: !settingsStore.getState().settings.shouldMixWithOtherAudio,
      mix: buildMix(ambienceIds, volumes, sleepTimerStore.getState().fadeGain),
      metadata: buildMetadata(),
    };
  }

  function pauseAll(status: PausedStatus): void {
    pacerStore.getState().pausePacer(status);
    mixerStore.getState().pauseMixer(status);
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
        if (isPacerPresented()) pacerStore.getState().resumePacer();
        else mixerStore.getState().resumeMixer();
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
