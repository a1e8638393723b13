import type { CueId } from '@/lib/ambience/catalog';
import { resolveCueId, resolveGoalCueId } from '@/lib/ambience/premium-sounds';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';
import type { CoreRuntime } from '@/stores/core-runtime';

/** Returns the cue that `timerKind` plays under the current settings and entitlement. */
export function getTimerCueId(
  { settingsStore, entitlementStore }: CoreRuntime,
  timerKind: SessionTimerKind,
): CueId {
  return resolveCueId(
    settingsStore.getState().settings[timerKind].cueId,
    entitlementStore.getState().isPro,
  );
}

export function getGoalCueId({ settingsStore, entitlementStore }: CoreRuntime): CueId {
  return resolveGoalCueId(
    settingsStore.getState().settings.pacer,
    entitlementStore.getState().isPro,
  );
}
