import { createMixerStore, type MixerStore } from '@/stores/ambience/mixer-store';
import { createSleepTimerStore, type SleepTimerStore } from '@/stores/ambience/sleep-timer-store';
import { createFocusStore, type FocusStore } from '@/stores/focus/focus-store';
import { createPacerStore, type PacerStore } from '@/stores/pacer/pacer-store';

import { createClockMonitor } from './clock-monitor';
import { startPlaybackSync } from './playback-sync';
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
  const pacerStore = createPacerStore(core, mixerStore, clockMonitor);
  const focusStore = createFocusStore(core, mixerStore);

  startPlaybackSync(core, { mixerStore, pacerStore, sleepTimerStore });
  return { focusStore, mixerStore, pacerStore, sleepTimerStore };
}
