import { listChannelIds } from '@/lib/ambience/channels';
import { isCountingDown } from '@/lib/timer/step-timer';
import { SESSION_TIMER_KINDS, type SessionTimerKind } from '@/lib/timer/timer-preferences';
import type { MixerStore } from '@/stores/ambience/mixer-store';
import type { FocusStore } from '@/stores/focus/focus-store';
import type { PacerStore } from '@/stores/pacer/pacer-state';

import type { CoreRuntime } from '../core-runtime';

type Stores = { focusStore: FocusStore; mixerStore: MixerStore; pacerStore: PacerStore };

/** A call or a failure pauses the mixer too, so the pacer's channel keeps its sounds meanwhile. */
const ACTIVE_PACER_STATUSES = ['playing', 'interrupted', 'failed'];

/** Fills each timer's mixer channel while that timer runs, and clears it otherwise. */
export function startTimerAmbience(
  { settingsStore }: CoreRuntime,
  { focusStore, mixerStore, pacerStore }: Stores,
): void {
  const { clearChannels, playTimerAmbience, resumeMixer } = mixerStore.getState();
  const isActiveByKind = { pacer: false, focus: false };

  function setActive(timerKind: SessionTimerKind, isActive: boolean): void {
    if (isActive === isActiveByKind[timerKind]) return;
    isActiveByKind[timerKind] = isActive;
    if (isActive) playTimerAmbience(timerKind);
    else clearChannels([timerKind]);
  }

  focusStore.subscribe(({ session }) => setActive('focus', isCountingDown(session)));
  pacerStore.subscribe(({ status }, { status: previousStatus }) => {
    setActive('pacer', ACTIVE_PACER_STATUSES.includes(status));
    // Sounds that stopped for the same external cause return with the pacer.
    if (status === 'playing' && (previousStatus === 'interrupted' || previousStatus === 'failed')) {
      resumeMixer(listChannelIds(mixerStore.getState().channels, previousStatus));
    }
  });
  settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    for (const timerKind of SESSION_TIMER_KINDS) {
      const { ambienceId, mixId } = settings[timerKind];
      const previous = previousSettings[timerKind];
      const hasChanged = ambienceId !== previous.ambienceId || mixId !== previous.mixId;
      if (hasChanged && isActiveByKind[timerKind]) playTimerAmbience(timerKind);
    }
  });
  setActive('focus', isCountingDown(focusStore.getState().session));
}
