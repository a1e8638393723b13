import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AmbienceId } from '@/lib/ambience/catalog';
import { listMixSounds } from '@/lib/ambience/mix';
import { resolveAmbienceId } from '@/lib/ambience/premium-sounds';
import type { SoundSelection } from '@/lib/ambience/sound-selection';
import type { SoundVolumes } from '@/lib/ambience/volumes';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';
import type { CoreRuntime } from '@/stores/core-runtime';
import type { PausedStatus, PlaybackStatus } from '@/stores/timers/playback-status';

type MixerState = {
  status: PlaybackStatus;
  selections: SoundSelection[];
  /** The `soundVolumes` setting, plus the unsaved value of a slider during a drag. */
  volumes: SoundVolumes;
  enableSound: (ambienceId: AmbienceId) => void;
  disableSound: (ambienceId: AmbienceId) => void;
  disableAllSounds: () => void;
  /** Replaces the sound that `timerKind` started. `null` only removes it. */
  setTimerSound: (timerKind: SessionTimerKind, ambienceId: AmbienceId | null) => void;
  playMix: (mix: SoundVolumes) => void;
  previewVolume: (ambienceId: AmbienceId, volume: number) => void;
  /** Returns `false`, and reverts `volumes` to the setting, when the write fails. */
  saveVolumes: (changes: SoundVolumes) => boolean;
  /** Silences the mixer and keeps `selections`. `stopped` also releases the lock-screen controls. */
  pauseMixer: (status?: PausedStatus | 'stopped') => void;
  resumeMixer: () => void;
};

export type MixerStore = StoreApi<MixerState>;

export function createMixerStore({ entitlementStore, settingsStore }: CoreRuntime): MixerStore {
  function getSavedVolumes(): SoundVolumes {
    return settingsStore.getState().settings.soundVolumes;
  }

  function resolveSelections(selections: SoundSelection[]): SoundSelection[] {
    const { isPro } = entitlementStore.getState();
    return selections.map(({ ambienceId, owner }) => ({
      ambienceId: resolveAmbienceId(ambienceId, isPro),
      owner,
    }));
  }

  const mixerStore = createStore<MixerState>((set, get) => {
    function playSelections(selections: SoundSelection[]): void {
      set({
        selections: resolveSelections(selections),
        status: selections.length > 0 ? 'playing' : 'stopped',
      });
    }

    function removeSelections(shouldRemove: (selection: SoundSelection) => boolean): void {
      const selections = get().selections.filter((selection) => !shouldRemove(selection));
      set({ selections, status: selections.length > 0 ? get().status : 'stopped' });
    }

    return {
      status: 'stopped',
      selections: [],
      volumes: getSavedVolumes(),
      enableSound: (ambienceId) =>
        playSelections([...get().selections, { ambienceId, owner: 'user' }]),
      disableSound: (ambienceId) =>
        removeSelections((selection) => selection.ambienceId === ambienceId),
      disableAllSounds: () => set({ selections: [], status: 'stopped' }),
      setTimerSound(timerKind, ambienceId) {
        if (ambienceId === null) {
          removeSelections(({ owner }) => owner === timerKind);
          return;
        }
        // Silent selections are dropped: they would start with this sound and outlast the timer.
        const audibleSelections = get().status === 'playing' ? get().selections : [];
        playSelections([
          ...audibleSelections.filter(({ owner }) => owner !== timerKind),
          { ambienceId, owner: timerKind },
        ]);
      },
      playMix(mix) {
        if (!get().saveVolumes(mix)) return;
        playSelections(listMixSounds(mix).map((ambienceId) => ({ ambienceId, owner: 'user' })));
      },
      previewVolume: (ambienceId, volume) =>
        set({ volumes: { ...get().volumes, [ambienceId]: volume } }),
      saveVolumes(changes) {
        const soundVolumes = { ...get().volumes, ...changes };
        const isSaved = settingsStore.getState().updateSettings({ soundVolumes });
        if (!isSaved) set({ volumes: getSavedVolumes() });
        return isSaved;
      },
      pauseMixer(status = 'paused') {
        if (get().status === 'playing') set({ status });
      },
      resumeMixer: () => playSelections(get().selections),
    };
  });

  settingsStore.subscribe(({ settings }) =>
    mixerStore.setState({ volumes: settings.soundVolumes }),
  );
  entitlementStore.subscribe(({ isPro }, previous) => {
    if (isPro || !previous.isPro) return;
    mixerStore.setState(({ selections }) => ({ selections: resolveSelections(selections) }));
  });
  return mixerStore;
}
