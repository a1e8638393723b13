import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AmbienceId } from '@/lib/ambience/catalog';
import {
  buildChannel,
  CHANNEL_IDS,
  type Channel,
  type ChannelId,
  type Channels,
  type PausedStatus,
} from '@/lib/ambience/channels';
import { buildMix, getVolume, listMixSounds, resolveMix, unmuteMix } from '@/lib/ambience/mix';
import type { SoundVolumes } from '@/lib/ambience/volumes';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';
import type { CoreRuntime } from '@/stores/core-runtime';

import { listNamedMixes } from './list-named-mixes';

/** An omitted `channelIds` means every channel. */
type MixerState = {
  channels: Channels;
  /** Adds a sound to the user's channel. */
  enableSound: (ambienceId: AmbienceId) => void;
  disableSound: (ambienceId: AmbienceId) => void;
  clearChannels: (channelIds?: readonly ChannelId[]) => void;
  /** Replaces the sounds of the user's channel. */
  playMix: (mix: SoundVolumes) => void;
  /** Replaces the sounds of the timer's channel with those of its settings. */
  playTimerAmbience: (timerKind: SessionTimerKind) => void;
  previewVolume: (ambienceId: AmbienceId, volume: number) => void;
  /** Reverts to the saved volume when the write fails. */
  saveVolume: (ambienceId: AmbienceId, volume: number) => void;
  /** Keeps the sounds selected. `stopped` also releases the lock-screen controls. */
  pauseMixer: (status?: PausedStatus | 'stopped', channelIds?: readonly ChannelId[]) => void;
  resumeMixer: (channelIds?: readonly ChannelId[]) => void;
};

export type MixerStore = StoreApi<MixerState>;

const EMPTY_CHANNEL: Channel = { mix: {}, status: 'stopped' };

export function createMixerStore({
  database,
  entitlementStore,
  settingsStore,
}: CoreRuntime): MixerStore {
  function getSavedVolumes(): SoundVolumes {
    return settingsStore.getState().settings.soundVolumes;
  }

  function getTimerMix(timerKind: SessionTimerKind): SoundVolumes {
    const { ambienceId, mixId } = settingsStore.getState().settings[timerKind];
    if (mixId) return listNamedMixes(database).find(({ id }) => id === mixId)?.volumes ?? {};
    return ambienceId ? buildMix([ambienceId], getSavedVolumes()) : {};
  }

  /** Every change passes through here, so no channel holds a premium sound without Pro. */
  function updateChannels(
    channelIds: readonly ChannelId[],
    getChanges: (channel: Channel) => Partial<Channel>,
  ): void {
    const channels = { ...mixerStore.getState().channels };
    for (const channelId of channelIds) {
      const { mix, status } = { ...channels[channelId], ...getChanges(channels[channelId]) };
      channels[channelId] = buildChannel(
        resolveMix(mix, entitlementStore.getState().isPro),
        status,
      );
    }
    mixerStore.setState({ channels });
  }

  function playChannel(channelId: ChannelId, mix: SoundVolumes): void {
    updateChannels([channelId], () => ({ mix: unmuteMix(mix), status: 'playing' }));
  }

  const mixerStore = createStore<MixerState>((_, get) => ({
    channels: { user: EMPTY_CHANNEL, pacer: EMPTY_CHANNEL, focus: EMPTY_CHANNEL },
    enableSound(ambienceId) {
      const addedMix = unmuteMix(buildMix([ambienceId], getSavedVolumes()));
      playChannel('user', { ...get().channels.user.mix, ...addedMix });
    },
    disableSound: (ambienceId) =>
      updateChannels(CHANNEL_IDS, ({ mix }) => {
        const remainingIds = listMixSounds(mix).filter((id) => id !== ambienceId);
        return { mix: buildMix(remainingIds, mix) };
      }),
    clearChannels: (channelIds = CHANNEL_IDS) => updateChannels(channelIds, () => EMPTY_CHANNEL),
    playMix: (mix) => playChannel('user', mix),
    playTimerAmbience: (timerKind) => playChannel(timerKind, getTimerMix(timerKind)),
    previewVolume: (ambienceId, volume) =>
      updateChannels(CHANNEL_IDS, ({ mix }) =>
        ambienceId in mix ? { mix: { ...mix, [ambienceId]: volume } } : {},
      ),
    saveVolume(ambienceId, volume) {
      settingsStore
        .getState()
        .updateSettings({ soundVolumes: { ...getSavedVolumes(), [ambienceId]: volume } });
      get().previewVolume(ambienceId, getVolume(getSavedVolumes(), ambienceId));
    },
    pauseMixer: (status = 'paused', channelIds = CHANNEL_IDS) =>
      updateChannels(channelIds, (channel) => (channel.status === 'playing' ? { status } : {})),
    resumeMixer: (channelIds = CHANNEL_IDS) =>
      updateChannels(channelIds, () => ({ status: 'playing' })),
  }));

  entitlementStore.subscribe(({ isPro }, previous) => {
    if (previous.isPro && !isPro) updateChannels(CHANNEL_IDS, (channel) => channel);
  });
  return mixerStore;
}
