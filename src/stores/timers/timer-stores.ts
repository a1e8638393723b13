import { createMixerStore, type MixerStore } from '@/stores/ambience/mixer-store';
import { createSleepTimerStore, type SleepTimerStore } from '@/stores/ambience/sleep-timer-store';
import { createFocusStore, type FocusStore } from '@/stores/focus/focus-store';
import type { PacerStore } from '@/stores/pacer/pacer-state';
import { createPacerStore } from '@/stores/pacer/pacer-store';
import { createClockMonitor } from '@/stores/timing/clock-monitor';

import { startPlaybackSync } from './playback-sync';
import { startTimerAmbience } from './timer-ambience';
import type { CoreRuntime } from '../core-runtime';

export type TimerStores = {
  focusStore: FocusStore;
  mixerStore: MixerStore;
  pacerStore: PacerStore;
  sleepTimerStore: SleepTimerStore;
};

export function createTimerStores(core: CoreRuntime): TimerStores {
  const clockMonitor = createClockMonitor(core.services.clock);
  const mixerStore = createMixerStore(core);
  const sleepTimerStore = createSleepTimerStore(mixerStore, clockMonitor);
  const pacerStore = createPacerStore(core, clockMonitor);
  const focusStore = createFocusStore(core);

  startPlaybackSync(core, { mixerStore, pacerStore, sleepTimerStore });
  startTimerAmbience(core, { focusStore, mixerStore, pacerStore });
  return { focusStore, mixerStore, pacerStore, sleepTimerStore };
}
