import { listMixSounds, mergeMixes } from './mix';
import type { SoundVolumes } from './volumes';

/** Why playback is suspended: by the user in the app, by the system, or by an audio failure. */
export type PausedStatus = 'paused' | 'interrupted' | 'failed';
export type PlaybackStatus = 'stopped' | 'playing' | PausedStatus;

/** The user's own mix and each timer's ambience play and pause independently. */
export const CHANNEL_IDS = ['user', 'pacer', 'focus'] as const;
export type ChannelId = (typeof CHANNEL_IDS)[number];

export type Channel = { mix: SoundVolumes; status: PlaybackStatus };
export type Channels = Record<ChannelId, Channel>;

const STATUSES_BY_PRIORITY = ['playing', 'failed', 'interrupted', 'paused'] as const;

/** A channel without sounds is always `stopped`. */
export function buildChannel(mix: SoundVolumes, status: PlaybackStatus): Channel {
  return { mix, status: listMixSounds(mix).length > 0 ? status : 'stopped' };
}

export function listChannelIds(channels: Channels, status: PlaybackStatus): ChannelId[] {
  return CHANNEL_IDS.filter((channelId) => channels[channelId].status === status);
}

export function getMixerStatus(channels: Channels): PlaybackStatus {
  return (
    STATUSES_BY_PRIORITY.find((status) => listChannelIds(channels, status).length > 0) ?? 'stopped'
  );
}

export function isChannelAudible({ mix, status }: Channel): boolean {
  return status === 'playing' && Object.values(mix).some((volume) => volume > 0);
}

/** Returns the sounds that are switched on in `channelIds`, whether or not they are playing. */
export function getSelectedMix(
  channels: Channels,
  channelIds: readonly ChannelId[] = CHANNEL_IDS,
): SoundVolumes {
  return mergeMixes(channelIds.map((channelId) => channels[channelId].mix));
}
