import { useStore, type ExtractState } from 'zustand';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { AmbienceId } from '@/lib/ambience/catalog';
import { getSelectedMix } from '@/lib/ambience/channels';
import { listMixSounds } from '@/lib/ambience/mix';
import type { MixerStore } from '@/stores/ambience/mixer-store';
import type { SleepTimerStore } from '@/stores/ambience/sleep-timer-store';
import type { FocusStore } from '@/stores/focus/focus-store';
import type { PacerStore } from '@/stores/pacer/pacer-state';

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
  return listMixSounds(getSelectedMix(useMixerStore((state) => state.channels)));
}
