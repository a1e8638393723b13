import { createClockMonitor } from './clock-monitor';
import { startFocusCompletion } from './focus-completion';
import { startFocusNotification } from './focus-notification';
import { createFocusStore, type FocusStore } from './focus-store';
import { createMixerStore, type MixerStore } from './mixer-store';
import { createPacerStore, type PacerStore } from './pacer-store';
import { startPlaybackSync } from './playback-sync';
import { createSleepTimerStore, type SleepTimerStore } from './sleep-timer-store';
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
  const focusStore = createFocusStore(core, mixerStore, clockMonitor);

  startPlaybackSync(core, { mixerStore, pacerStore, sleepTimerStore });
  startFocusNotification(core, focusStore);
  startFocusCompletion(core, focusStore, clockMonitor);
  return { focusStore, mixerStore, pacerStore, sleepTimerStore };
}
