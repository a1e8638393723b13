import { useStore, type ExtractState } from 'zustand';

import type { AmbienceId } from '@/lib/sound/catalog';
import { listSelectedSounds } from '@/lib/sound/sound-selection';
import type { FocusStore } from '@/stores/timers/focus-store';
import type { MixerStore } from '@/stores/timers/mixer-store';
import type { PacerStore } from '@/stores/timers/pacer-store';
import type { SleepTimerStore } from '@/stores/timers/sleep-timer-store';

import { useRuntime } from './use-runtime';

export function usePacerStore<Value>(
  selectValue: (state: ExtractState<PacerStore>) => Value,
): Value {
  return useStore(useRuntime().pacerStore, selectValue);
}

export function useFocusStore<Value>(
  selectValue: (state: ExtractState<FocusStore>) => Value,
): Value {
  return useStore(useRuntime().focusStore, selectValue);
}

export function useMixerStore<Value>(
  selectValue: (state: ExtractState<MixerStore>) => Value,
): Value {
  return useStore(useRuntime().mixerStore, selectValue);
}

export function useSleepTimerStore<Value>(
  selectValue: (state: ExtractState<SleepTimerStore>) => Value,
): Value {
  return useStore(useRuntime().sleepTimerStore, selectValue);
}

/** Returns the sounds that are switched on in the mixer, whether or not it is playing. */
export function useSelectedSounds(): AmbienceId[] {
  return listSelectedSounds(useMixerStore((state) => state.selections));
}
