import { createStore, type StoreApi } from 'zustand/vanilla';

import { listChannelIds, type ChannelId } from '@/lib/ambience/channels';
import { getFadeGain } from '@/lib/ambience/mix';
import { MINUTE_MS } from '@/lib/time/units';
import {
  applyClockJump,
  getElapsedMs,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
  type Stopwatch,
} from '@/lib/timer/stopwatch';
import type { ClockMonitor } from '@/stores/timing/clock-monitor';

import type { MixerStore } from './mixer-store';

export type SleepCountdown = {
  plannedMin: number;
  /** Runs only while one of `channelIds` plays. */
  stopwatch: Stopwatch;
  /** The channels that fade out: those that played at the start and have not stopped since. */
  channelIds: ChannelId[];
};

type SleepTimerState = {
  countdown: SleepCountdown | null;
  /** The factor on the volumes of the countdown's channels, from 1 down to 0. */
  fadeGain: number;
  /** Resumes the mixer if nothing plays. */
  startSleepTimer: (plannedMin: number) => void;
  cancelSleepTimer: () => void;
  handleTick: () => void;
};

export type SleepTimerStore = StoreApi<SleepTimerState>;

export function createSleepTimerStore(
  mixerStore: MixerStore,
  { readTime, onRollback }: ClockMonitor,
): SleepTimerStore {
  function listPlayingChannelIds(): ChannelId[] {
    return listChannelIds(mixerStore.getState().channels, 'playing');
  }

  const sleepTimerStore = createStore<SleepTimerState>((set, get) => ({
    countdown: null,
    fadeGain: 1,
    startSleepTimer(plannedMin) {
      if (listPlayingChannelIds().length === 0) mixerStore.getState().resumeMixer();
      const stopwatch = startStopwatch(readTime());
      set({
        countdown: { plannedMin, stopwatch, channelIds: listPlayingChannelIds() },
        fadeGain: 1,
      });
    },
    cancelSleepTimer: () => set({ countdown: null, fadeGain: 1 }),
    handleTick() {
      const now = readTime();
      const { countdown } = get();
      if (!countdown) return;
      const { plannedMin, stopwatch, channelIds } = countdown;
      const fadeGain = getFadeGain(plannedMin * MINUTE_MS - getElapsedMs(stopwatch, now));
      if (fadeGain === 0) {
        mixerStore.getState().pauseMixer('stopped', channelIds);
        get().cancelSleepTimer();
      } else if (fadeGain < 1) {
        set({ fadeGain });
      }
    },
  }));

  onRollback((rollback) => {
    const { countdown } = sleepTimerStore.getState();
    if (!countdown) return;
    sleepTimerStore.setState({
      countdown: { ...countdown, stopwatch: applyClockJump(countdown.stopwatch, rollback) },
    });
  });

  mixerStore.subscribe(({ channels }) => {
    const now = readTime();
    const { countdown, cancelSleepTimer } = sleepTimerStore.getState();
    if (!countdown) return;
    const channelIds = countdown.channelIds.filter((id) => channels[id].status !== 'stopped');
    const isPlaying = channelIds.some((id) => channels[id].status === 'playing');
    const stopwatch = isPlaying
      ? resumeStopwatch(countdown.stopwatch, now)
      : pauseStopwatch(countdown.stopwatch, now);
    if (channelIds.length === 0) cancelSleepTimer();
    else sleepTimerStore.setState({ countdown: { ...countdown, stopwatch, channelIds } });
  });
  return sleepTimerStore;
}
