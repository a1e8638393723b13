import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFadeGain } from '@/lib/ambience/mix';
import { getRemainingMs, type Countdown } from '@/lib/timer/countdown';
import {
  applyClockRollback,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
  type Stopwatch,
} from '@/lib/timer/stopwatch';
import type { ClockMonitor } from '@/stores/timers/clock-monitor';

import type { MixerStore } from './mixer-store';

type SleepTimerState = {
  /** Counts only while the mixer plays. */
  countdown: Countdown | null;
  /** The factor on every ambience volume, from 1 down to 0. */
  fadeGain: number;
  startSleepTimer: (plannedMin: number) => void;
  cancelSleepTimer: () => void;
  handleTick: () => void;
};

export type SleepTimerStore = StoreApi<SleepTimerState>;

export function createSleepTimerStore(
  mixerStore: MixerStore,
  { readTime, onRollback }: ClockMonitor,
): SleepTimerStore {
  const sleepTimerStore = createStore<SleepTimerState>((set, get) => ({
    countdown: null,
    fadeGain: 1,
    startSleepTimer(plannedMin) {
      set({ countdown: { plannedMin, stopwatch: startStopwatch(readTime()) }, fadeGain: 1 });
      mixerStore.getState().resumeMixer();
    },
    cancelSleepTimer: () => set({ countdown: null, fadeGain: 1 }),
    handleTick() {
      const now = readTime();
      const { countdown } = get();
      if (!countdown) return;
      const fadeGain = getFadeGain(getRemainingMs(countdown, now));
      if (fadeGain === 0) mixerStore.getState().pauseMixer('stopped');
      else if (fadeGain < 1) set({ fadeGain });
    },
  }));

  function updateStopwatch(update: (stopwatch: Stopwatch) => Stopwatch): void {
    const { countdown } = sleepTimerStore.getState();
    if (!countdown) return;
    sleepTimerStore.setState({
      countdown: { ...countdown, stopwatch: update(countdown.stopwatch) },
    });
  }

  onRollback((rollback) => updateStopwatch((stopwatch) => applyClockRollback(stopwatch, rollback)));
  mixerStore.subscribe(({ status }, previous) => {
    if (status === previous.status) return;
    const now = readTime();
    if (status === 'stopped') sleepTimerStore.getState().cancelSleepTimer();
    else if (status === 'playing') updateStopwatch((stopwatch) => resumeStopwatch(stopwatch, now));
    else updateStopwatch((stopwatch) => pauseStopwatch(stopwatch, now));
  });
  return sleepTimerStore;
}
